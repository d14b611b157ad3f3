import type { QueryKey } from '@tanstack/react-query';
import { serverData } from './server-data';

/** After a write: what is on screen under these keys is loaded again now, and the rest when it is next shown. */
export function reload(...keys: QueryKey[]): void {
  for (const queryKey of keys) void serverData.invalidateQueries({ queryKey });
}
