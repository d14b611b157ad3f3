import { money } from '@toptan/contract/money';
import { id, instant } from '@toptan/contract/wire';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { encoderOf } from '../../src/http/serializer';

const schema = z.object({
  id,
  at: instant.nullable(),
  note: z.string().optional(),
  lines: z.array(z.object({ price: money, sold: z.boolean() })),
  outcome: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('paid'), amount: money }),
    z.object({ kind: z.literal('failed') }),
  ]),
});

const kurus = fc.integer({ min: -1e12, max: 1e12 });
const secret = fc.constant('hash');
const answer = fc.record({
  id: fc.nat(999_999_999),
  at: fc.option(fc.integer({ min: 0, max: 4e12 })),
  note: fc.option(fc.string(), { nil: undefined }),
  lines: fc.array(fc.record({ price: kurus, sold: fc.boolean(), secret })),
  outcome: fc.record({ kind: fc.constantFrom('paid', 'failed'), amount: kurus, secret }),
  secret,
});

it("encodes an answer as zod does, and sends nothing that its schema doesn't name", () => {
  const encode = encoderOf(schema);
  fc.assert(
    fc.property(answer, (value) => {
      const json = JSON.stringify(encode(value));
      expect(json).toBe(JSON.stringify(schema.encode(value)));
      expect(json).not.toContain('"secret":');
    }),
  );
});
