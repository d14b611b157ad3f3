import { DEFAULT_DISPATCH_DAYS } from '@toptan/contract/listing';
import type { ProductForm, VariantForm } from '@toptan/contract/product-form';
import { nameKey } from '@toptan/contract/text';
import type { Selectable, Updateable } from 'kysely';
import { findKeyOf } from '../../catalogue/find-key';
import type { ProductsTable } from '../../catalogue/tables';
import type { Db } from '../../db/connect';
import type { Marketplace } from '../../marketplace';
import { found } from '../../refusal';
import { saveVariants } from './variants';

type Columns = Updateable<ProductsTable>;

/** Kysely leaves an undefined column alone. */
const columnsOf = ({ variants, barcode, active, ...form }: ProductForm): Columns => ({
  ...form,
  barcode: barcode === '' ? null : barcode,
  active: active === undefined ? undefined : active ? 1 : 0,
});

/** In a transaction, this also makes other edits of the product wait. */
export async function updateOwnProduct(
  db: Db,
  storeId: number,
  id: number,
  columns: Columns,
): Promise<Selectable<ProductsTable>> {
  const update = db.updateTable('products').set(columns).where('id', '=', id).where('storeId', '=', storeId);
  return found(await update.returningAll().executeTakeFirst(), 'product');
}

async function saveProduct(trx: Db, storeId: number, id: number, form: ProductForm): Promise<number> {
  const saved = await updateOwnProduct(trx, storeId, id, columnsOf(form));
  const findKey = findKeyOf(saved);
  if (findKey !== saved.findKey) await updateOwnProduct(trx, storeId, id, { findKey });
  await saveVariants(trx, id, form.variants);
  return id;
}

async function insertProduct(trx: Db, storeId: number, form: ProductForm, createdAt: number): Promise<number> {
  const { title, categoryId, dispatchDays = DEFAULT_DISPATCH_DAYS } = form;
  const { id } = await trx
    .insertInto('products')
    .values({ ...columnsOf(form), title, categoryId, dispatchDays, storeId, createdAt, findKey: findKeyOf(form) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await saveVariants(trx, id, form.variants);
  return id;
}

/** Buyers may have bought since the first request, so only a figure that the seller has changed is saved again. */
function rowsOfRepeat(rows: VariantForm[], sentStock: string): VariantForm[] {
  const sent = new Map(JSON.parse(sentStock) as [string, number][]);
  return rows.map((row) => {
    const seenStock = sent.get(nameKey(row.optionLabel));
    return { ...row, seenStock, stock: row.stock === seenStock ? undefined : row.stock };
  });
}

/** Returns the product's id. A repeat of `requestKey` saves the form over the product that the first one made. */
export const addProduct = (
  { db, now }: Marketplace,
  storeId: number,
  form: ProductForm,
  requestKey?: string,
): Promise<number> =>
  db.transaction().execute(async (trx) => {
    if (requestKey === undefined) return insertProduct(trx, storeId, form, now());
    const sentStock = JSON.stringify(form.variants.map((row) => [nameKey(row.optionLabel), row.stock]));
    const earlier = await trx
      .insertInto('productRequests')
      .values({ storeId, requestKey, sentStock })
      .onConflict((conflict) => conflict.columns(['storeId', 'requestKey']).doUpdateSet({ requestKey }))
      .returningAll()
      .executeTakeFirstOrThrow();
    const productId =
      earlier.productId === null
        ? await insertProduct(trx, storeId, form, now())
        : await saveProduct(trx, storeId, earlier.productId, {
            ...form,
            variants: rowsOfRepeat(form.variants, earlier.sentStock),
          });
    await trx
      .updateTable('productRequests')
      .set({ productId, sentStock })
      .where((eb) => eb.and({ storeId, requestKey }))
      .execute();
    return productId;
  });

export const editProduct = (db: Db, storeId: number, id: number, form: ProductForm): Promise<number> =>
  db.transaction().execute((trx) => saveProduct(trx, storeId, id, form));

/** The operator's switch. */
export async function setProductHidden(db: Db, id: number, hidden: 0 | 1): Promise<void> {
  const update = db.updateTable('products').set({ hidden }).where('id', '=', id).returning('id');
  found(await update.executeTakeFirst(), `product: ${id}`);
}
