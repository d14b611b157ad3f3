import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';

/** Reads an argument by the same rule as a form or a route. `hint` stands in for the rule's own message. */
export const argumentOf =
  <Value>(schema: z.ZodType<Value>, hint?: string) =>
  (typed: string): Value => {
    const reading = schema.safeParse(typed);
    if (!reading.success) throw new InvalidArgumentError(hint ?? `${reading.error.issues[0]?.message}.`);
    return reading.data;
  };
