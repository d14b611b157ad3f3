import type { Address } from '@toptan/contract/contact';

/** Reads the `orders.address` column. */
export const addressOf = (column: string | null): Address | null =>
  column === null ? null : (JSON.parse(column) as Address);
