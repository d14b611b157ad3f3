import type { RefusalBody, RefusalCode } from '@toptan/contract/refusal';

/** `offline`: no answer came. `server`: a 5xx or an unreadable answer. `refusal`: the server said no, and why. */
export type FailureKind = 'offline' | 'server' | 'refusal';

export class RouteFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    /** The code and its details, as JSON has them: string ids and lira. */
    readonly refusal?: RefusalBody,
  ) {
    super(refusal?.message ?? kind);
  }
}

export const isOfflineFailure = (error: unknown): boolean => error instanceof RouteFailure && error.kind === 'offline';

/** The refusal behind an error, if it is one and, where `code` is given, has that code. */
export function refusalIn(error: unknown, code?: RefusalCode): RefusalBody | undefined {
  const refusal = error instanceof RouteFailure ? error.refusal : undefined;
  return !code || refusal?.code === code ? refusal : undefined;
}
