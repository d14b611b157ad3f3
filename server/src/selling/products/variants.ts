import { stockChanges, type QuickEditForm, type VariantForm } from '@toptan/contract/product-form';
import { nameKey } from '@toptan/contract/text';
import type { Selectable, Updateable } from 'kysely';
import type { VariantsTable } from '../../catalogue/tables';
import type { Db } from '../../db/connect';
import { found, Refusal } from '../../refusal';

type Variant = Selectable<VariantsTable>;

interface VariantEdit {
  id: number;
  columns: Updateable<VariantsTable>;
  seenStock?: number;
}

/**
 * A new stock figure is taken only while the stock is what the seller saw, or already that figure, as after a
 * save whose answer was lost. Variants change in id order, as at checkout, so that the two can't deadlock.
 */
async function applyEdits(trx: Db, edits: VariantEdit[]): Promise<void> {
  const stale: number[] = [];
  for (const { id, columns, seenStock } of edits.toSorted((a, b) => a.id - b.id)) {
    const update = trx.updateTable('variants').set(columns).where('id', '=', id);
    const { stock } = columns;
    const guarded = stock === undefined ? update : update.where('stock', 'in', [stock, seenStock ?? stock]);
    if ((await guarded.executeTakeFirstOrThrow()).numUpdatedRows === 0n) stale.push(id);
  }
  if (stale.length === 0) return;
  const variants = await trx.selectFrom('variants').select(['id', 'stock']).where('id', 'in', stale).execute();
  throw new Refusal('STOCK_CHANGED', 'The stock has changed since you saw it', stockChanges.encode({ variants }));
}

/** A row without an id takes up the variant of the same name, so that carts which hold it work again. */
function variantOf(row: VariantForm, stored: Variant[], rows: VariantForm[]): Variant | undefined {
  if (row.id !== undefined) {
    return found(
      stored.find(({ id }) => id === row.id),
      'variant',
    );
  }
  const label = nameKey(row.optionLabel);
  return stored.find(({ id, optionLabel }) => nameKey(optionLabel) === label && !rows.some((other) => other.id === id));
}

/** Makes `rows` the product's variants. Others are archived, since orders and carts refer to them. */
export async function saveVariants(trx: Db, productId: number, rows: VariantForm[]): Promise<void> {
  const stored = await trx
    .selectFrom('variants')
    .selectAll()
    .where('productId', '=', productId)
    .orderBy('archived')
    .orderBy('id', 'desc')
    .execute();
  const edits: VariantEdit[] = [];
  const added = [];
  for (const row of rows) {
    const { optionLabel, price, stock } = row;
    const variant = variantOf(row, stored, rows);
    if (variant) {
      const seenStock = row.seenStock ?? (variant.archived ? variant.stock : undefined);
      edits.push({ id: variant.id, columns: { optionLabel, price, stock, archived: 0 }, seenStock });
    } else {
      added.push({ productId, optionLabel, price, stock: stock ?? 0 });
    }
  }
  const dropped = stored.filter(({ id, archived }) => !archived && !edits.some((edit) => edit.id === id));
  await applyEdits(trx, [...edits, ...dropped.map(({ id }) => ({ id, columns: { archived: 1 as const } }))]);
  if (added.length > 0) await trx.insertInto('variants').values(added).execute();
}

/** Returns the id of the variant's product. */
export async function editVariant(db: Db, storeId: number, id: number, form: QuickEditForm): Promise<number> {
  const variant = await db
    .selectFrom('variants')
    .innerJoin('products', 'products.id', 'variants.productId')
    .select('productId')
    .where('variants.id', '=', id)
    .where('archived', '=', 0)
    .where('storeId', '=', storeId)
    .executeTakeFirst();
  const { productId } = found(variant, 'variant');
  const { seenStock, ...columns } = form;
  await db.transaction().execute((trx) => applyEdits(trx, [{ id, columns, seenStock }]));
  return productId;
}
