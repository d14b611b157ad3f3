import type { RefusalCode } from '@toptan/contract/refusal';

/**
 * A rule's "no". Over HTTP it is a 4xx with `{ code, message, ...details }`; on the command line, a message.
 * `details` go out as they are, so they must be in wire form: ids as strings, money in lira.
 */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

/** The thing itself, or NOT_FOUND. What isn't the caller's is not found either. */
export function found<Thing>(thing: Thing | undefined, name: string): Thing {
  if (thing === undefined) throw new Refusal('NOT_FOUND', `No such ${name}`);
  return thing;
}
