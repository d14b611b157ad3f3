import type { CategoryId } from '@toptan/contract/categories';
import type { Kurus } from '@toptan/contract/money';
import type { Generated } from 'kysely';

export type StoreStatus = 'pending' | 'active' | 'suspended';

export interface StoresTable {
  id: Generated<number>;
  name: string;
  /** `nameKey(name)`. */
  nameKey: string;
  status: StoreStatus;
  freeShippingThreshold: Kurus;
  shippingFee: Kurus;
  payoutIban: string | null;
  starSum: Generated<number>;
  ratingCount: Generated<number>;
  createdAt: number;
}

export interface ProductsTable {
  id: Generated<number>;
  storeId: number;
  categoryId: CategoryId;
  /** The store's own code. */
  sku: string | null;
  title: string;
  /** `findKeyOf(product)`. */
  findKey: string;
  /** Empty when there is none. */
  brand: Generated<string>;
  description: Generated<string>;
  /** A JSON array of names in the photo storage. */
  photos: Generated<string>;
  dispatchDays: number;
  barcode: string | null;
  /** The seller's switch. */
  active: Generated<0 | 1>;
  /** The operator's switch, which a seller can't undo. */
  hidden: Generated<0 | 1>;
  starSum: Generated<number>;
  ratingCount: Generated<number>;
  createdAt: number;
}

export interface VariantsTable {
  id: Generated<number>;
  productId: number;
  optionLabel: string;
  price: Kurus;
  /** Available to buy: what orders hold is already taken off. */
  stock: number;
  /** The figure in the last imported price list. */
  importedStock: number | null;
  /** A pack's own barcode, where it differs from the product's. */
  barcode: string | null;
  archived: Generated<0 | 1>;
}

export type CatalogueTables = { stores: StoresTable; products: ProductsTable; variants: VariantsTable };
