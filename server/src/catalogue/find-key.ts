import { nameKey } from '@toptan/contract/text';
import type { Selectable } from 'kysely';
import type { ProductsTable } from './tables';

/** The `products.findKey` column: all that a seller's search looks at, so that it has one text a product to read. */
export const findKeyOf = ({
  title,
  brand,
  sku,
}: Partial<Pick<Selectable<ProductsTable>, 'title' | 'brand' | 'sku'>>): string =>
  nameKey([title, brand, sku].join(' '));
