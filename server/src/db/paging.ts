import { PAGE_SIZE } from '@toptan/contract/wire';
import { sql, type SelectQueryBuilder } from 'kysely';

export interface Page<Item> {
  items: Item[];
  total: number;
  page: number;
  pageSize: number;
}

/** How many rows an ungrouped query finds. */
export async function countOf<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
): Promise<number> {
  const counting = query
    .clearSelect()
    .clearOrderBy()
    .select(sql`count(*)`.as('count'));
  return (await counting.$castTo<{ count: number }>().executeTakeFirstOrThrow()).count;
}

/** One page of an ordered query. Pass `total` where it is known or a cheaper query finds it. */
export async function readPage<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  page = 1,
  total?: number,
): Promise<Page<Row>> {
  const items = await query
    .limit(PAGE_SIZE)
    .offset((page - 1) * PAGE_SIZE)
    .execute();
  const isLast = items.length < PAGE_SIZE && (page === 1 || items.length > 0);
  return {
    items: items as Row[],
    total: total ?? (isLast ? (page - 1) * PAGE_SIZE + items.length : await countOf(query)),
    page,
    pageSize: PAGE_SIZE,
  };
}

/** For long lists: ids come from an index alone, so the pages before cost little. Read their rows afterwards. */
export async function readIdPage<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  page?: number,
  total?: number,
): Promise<Page<number>> {
  const rows = await readPage(
    query
      .clearSelect()
      .select(sql`id`.as('id'))
      .$castTo<{ id: number }>(),
    page,
    total,
  );
  return { ...rows, items: rows.items.map(({ id }) => id) };
}

export const inOrderOf = <Row extends { id: number }>(ids: number[], rows: Row[]): Row[] =>
  ids.flatMap((id) => rows.find((row) => row.id === id) ?? []);

export const pageOfList = <Item>(all: Item[], page = 1): Page<Item> => ({
  items: all.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
  total: all.length,
  page,
  pageSize: PAGE_SIZE,
});
