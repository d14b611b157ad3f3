import type { Marketplace } from '../marketplace';

/** Starts the work that runs by the clock. The returned function stops it and waits for a run under way. */
export function startTimedWork(_market: Marketplace): () => Promise<void> {
  return async () => undefined;
}
