import type { AccountTables } from '../accounts/tables';
import type { CatalogueTables } from '../catalogue/tables';
import type { CommunityTables } from '../community/tables';
import type { OrderTables } from '../orders/tables';
import type { SearchTables } from '../search/tables';
import type { SellingTables } from '../selling/tables';
import type { SupportTables } from '../support/tables';

/** Money is kuruş and a time is milliseconds since the epoch, both `bigint` columns. A flag is 0 or 1. */
export type Tables = { migrations: { name: string } } & CatalogueTables &
  SearchTables &
  AccountTables &
  OrderTables &
  CommunityTables &
  SupportTables &
  SellingTables;
