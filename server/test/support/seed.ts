import { randomUUID } from 'node:crypto';
import { toKurus } from '@toptan/contract/money';
import { openSession } from '../../src/accounts/sessions';
import { findKeyOf } from '../../src/catalogue/find-key';
import { insertStore } from '../../src/catalogue/stores';

/** An active store: shipping is ₺49.90, and free from ₺500. */
export const addStore = ({ market }, columns = {}) =>
  insertStore(market.db, { name: `Mağaza ${randomUUID()}`, status: 'active', createdAt: market.now(), ...columns });

/** A product with one variant, or with `variants`. Prices are in lira. Returns the row with its `variants`. */
export async function addProduct(
  { market },
  store,
  { price = 100, stock = 10, variants = [{ price, stock }], ...columns } = {},
) {
  const { title = 'Çay Bardağı' } = columns;
  const defaults = { categoryId: 'kitchenware', dispatchDays: 2, createdAt: market.now() };
  const product = await market.db
    .insertInto('products')
    .values({
      ...defaults,
      ...columns,
      storeId: store.id,
      title,
      findKey: findKeyOf({ ...columns, title }),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const rows = await market.db
    .insertInto('variants')
    .values(
      variants.map((variant) => ({
        optionLabel: 'Adet',
        archived: 0,
        stock,
        ...variant,
        price: toKurus(variant.price),
        productId: product.id,
      })),
    )
    .returningAll()
    .execute();
  return { ...product, variants: rows.sort((a, b) => a.id - b.id) };
}

/** A signed-in member, or with `storeId` a seller. Returns the row, its `token` and the calls made as them. */
export async function addMember(server, columns = {}) {
  const { db, now } = server.market;
  const user = await db
    .insertInto('users')
    .values({ name: 'Ayşe Kaya', email: `${randomUUID()}@example.com`, passwordHash: '', createdAt: now(), ...columns })
    .returningAll()
    .executeTakeFirstOrThrow();
  const token = await openSession(db, user.id, now());
  return { ...user, token, ...server.as(token) };
}
