import { stockChanges, type QuickEditForm, type VariantForm } from '@toptan/contract/product-form';
import { nameKey } from '@toptan/contract/text';
import { sql, type Selectable } from 'kysely';
import { lockVariants } from '../../catalogue/locking-variants';
import type { VariantsTable } from '../../catalogue/tables';
import { selectRows, insertMany } from '../../db/bulk-writes';
import type { Db } from '../../db/connect';
import { found, Refusal } from '../../refusal';

type Variant = Selectable<VariantsTable>;

const EDITABLE = ['optionLabel', 'price', 'stock', 'archived'] as const;

/** A column that it leaves out stays as it is. */
interface VariantEdit extends Partial<Pick<Variant, (typeof EDITABLE)[number]>> {
  id: number;
  seenStock?: number;
}

/**
 * A new stock figure is taken only while the stock is what the seller saw, or already that figure, as after a
 * save whose answer was lost.
 */
async function applyEdits(trx: Db, edits: VariantEdit[]): Promise<void> {
  if (edits.length === 0) return;
  const ids = edits.map((edit) => edit.id);
  const present = await lockVariants(trx, ids);
  const stale = present.filter(({ id, stock }) =>
    edits.some(
      (edit) => edit.id === id && edit.stock !== undefined && stock !== edit.stock && stock !== edit.seenStock,
    ),
  );
  if (stale.length > 0) {
    throw new Refusal(
      'STOCK_CHANGED',
      'The stock has changed since you saw it',
      stockChanges.encode({ variants: stale }),
    );
  }
  const changes = EDITABLE.map((name) => `"${name}" = coalesce(given."${name}", variants."${name}")`);
  const given = selectRows(trx, 'variants', ['id', ...EDITABLE], edits);
  await sql`
    update variants set ${sql.raw(changes.join())} from (${given}) as given
    where variants.id = given.id`.execute(trx);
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
      edits.push({ id: variant.id, optionLabel, price, stock, archived: 0, seenStock });
    } else {
      added.push({ productId, optionLabel, price, stock: stock ?? 0 });
    }
  }
  const dropped = stored.filter(({ id, archived }) => !archived && !edits.some((edit) => edit.id === id));
  await applyEdits(trx, [...edits, ...dropped.map(({ id }) => ({ id, archived: 1 as const }))]);
  if (added.length > 0) await insertMany(trx, 'variants', added).execute();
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
  await db.transaction().execute((trx) => applyEdits(trx, [{ id, ...form }]));
  return productId;
}
