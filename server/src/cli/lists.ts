import { pageNumber, pageOf } from '@toptan/contract/wire';
import { Option } from 'commander';
import { z } from 'zod';
import type { Page } from '../db/paging';
import { report, table, type OperatorConsole } from './console';
import { argumentOf } from './schema-argument';

/** A table's headings, each with how to fill its cell. */
export type Columns<Item> = Record<string, (item: Item) => string | number | null>;

export const tableOf = <Item>(items: Item[], columns: Columns<Item>): string =>
  table(
    Object.keys(columns),
    items.map((item) => Object.values(columns).map((cellOf) => cellOf(item))),
  );

/** `schema` gives an item its wire form for `--json`. */
export function reportList<Item>(
  io: OperatorConsole,
  items: Item[],
  schema: z.ZodType<Item>,
  columns: Columns<Item>,
): void {
  report(io, z.array(schema).encode(items), tableOf(items, columns));
}

export const pageOption = (): Option =>
  new Option('--page <number>', 'which page').argParser(argumentOf(pageNumber)).default(1);

export function reportPage<Item>(
  io: OperatorConsole,
  page: Page<Item>,
  schema: z.ZodType<Item>,
  columns: Columns<Item>,
): void {
  const pages = Math.ceil(page.total / page.pageSize);
  const footer = pages > 1 ? `\nPage ${page.page} of ${pages}. See the others with --page.` : '';
  report(io, pageOf(schema).encode(page), tableOf(page.items, columns) + footer);
}
