import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';

/** Reads an argument by the same rule as a form or a route. */
export const argumentOf =
  <Value>(schema: z.ZodType<Value>) =>
  (typed: string): Value => {
    const reading = schema.safeParse(typed);
    if (!reading.success) throw new InvalidArgumentError(`${reading.error.issues[0]?.message}.`);
    return reading.data;
  };
