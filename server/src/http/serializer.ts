import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

type Encode = (value: unknown) => unknown;

function objectEncoder({ shape }: z.ZodObject): Encode {
  const members = Object.entries(shape).map(([name, member]) => ({ name, encode: encoderOf(member) }));
  return (value) => {
    const wire: Record<string, unknown> = {};
    for (const { name, encode } of members) wire[name] = encode((value as Record<string, unknown>)[name]);
    return wire;
  };
}

const PLAIN_TYPES = ['string', 'number', 'boolean', 'enum', 'literal'];

/**
 * Gives what the schema's `encode` would: only the members that it names, in their wire form. It leaves checking
 * them to the compiler, since checking a long answer took longer than reading it from the database.
 */
export function encoderOf(schema: z.core.$ZodType): Encode {
  if (PLAIN_TYPES.includes(schema._zod.def.type)) return (value) => value;
  if (schema instanceof z.ZodObject && !schema.def.catchall) return objectEncoder(schema);
  if (schema instanceof z.ZodCodec) return schema.def.reverseTransform as Encode;
  if (schema instanceof z.ZodArray) {
    const encode = encoderOf(schema.element);
    return (items) => (items as unknown[]).map((item) => encode(item));
  }
  if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional) {
    const encode = encoderOf(schema.unwrap());
    return (value) => (value === null || value === undefined ? value : encode(value));
  }
  return (value) => z.encode(schema, value);
}

export const serializerCompiler: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const encode = encoderOf(schema);
  return (answer) => JSON.stringify(encode(answer));
};
