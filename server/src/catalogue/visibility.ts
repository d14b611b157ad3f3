import { sql } from 'kysely';

/** True for what buyers may see and buy, in a query that joins `products` and `stores`. */
export const productIsVisible = sql<boolean>`(products.active = 1 and products.hidden = 0 and stores.status = 'active')`;
