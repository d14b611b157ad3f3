import type { CategoryId } from '@toptan/contract/categories';
import { DEFAULT_DISPATCH_DAYS, MAX_VARIANTS } from '@toptan/contract/listing';
import type { Selectable } from 'kysely';
import type { ProductsTable, VariantsTable } from '../catalogue/tables';
import { BadLine } from './faults';
import { DEFAULT_OPTION, optionKey, type ListedProduct, type ListedVariant } from './listed';

export const PRODUCT_COLUMNS = [
  'categoryId',
  'sku',
  'title',
  'brand',
  'description',
  'photos',
  'dispatchDays',
  'barcode',
] as const;
export const VARIANT_COLUMNS = ['optionLabel', 'price', 'stock', 'importedStock', 'barcode', 'archived'] as const;

export type ProductValues = Pick<Selectable<ProductsTable>, (typeof PRODUCT_COLUMNS)[number]>;
export type VariantValues = Pick<Selectable<VariantsTable>, (typeof VARIANT_COLUMNS)[number]>;
export type StoredVariant = VariantValues & { id: number };
export type StoredProduct = ProductValues & { id: number; variants: StoredVariant[] };

/** What new products and variants get where the list is silent. */
export interface Defaults {
  category?: CategoryId;
  stock?: number;
}

/** Variants as they were when the import began, by id. */
export type Baseline = Map<number, Pick<StoredVariant, 'stock' | 'importedStock'>>;

export interface Change {
  listed: ListedProduct;
  /** Undefined for a new product. */
  id?: number;
  /** Undefined when the product's own row stays as it is. */
  values?: ProductValues;
  newVariants: VariantValues[];
  changedVariants: StoredVariant[];
  brandFilled: boolean;
}

export const changesNothing = ({ values, newVariants, changedVariants }: Change): boolean =>
  !values && newVariants.length + changedVariants.length === 0;

const differ = <Row>(a: Row, b: Row, columns: readonly (keyof Row)[]): boolean =>
  columns.some((column) => a[column] !== b[column]);

function storedVariantFor(
  variant: ListedVariant,
  listed: ListedProduct,
  all: StoredVariant[],
): StoredVariant | undefined {
  const live = all.filter((stored) => !stored.archived);
  const key = optionKey(variant.optionLabel);
  const sameOption = (stored: StoredVariant): boolean => optionKey(stored.optionLabel) === key;
  if (variant.optionLabel !== undefined || live.length === 0 || listed.variants.length > 1) {
    return live.find(sameOption) ?? all.find(sameOption);
  }
  const sameBarcode = live.find((stored) => stored.barcode === variant.barcode);
  const meant = live.length === 1 ? live[0] : (sameBarcode ?? live.find(sameOption));
  if (!meant) throw new BadLine('the product has several options, and the row names none');
  return meant;
}

/** A figure that was imported before says nothing new. A new one stands, less what was sold since the import began. */
function stockAfter(figure: number | undefined, stored: StoredVariant, baseline: Baseline): number {
  if (figure === undefined || figure === stored.importedStock) return stored.stock;
  const before = baseline.get(stored.id);
  const anotherImportSetIt = before?.importedStock !== stored.importedStock;
  const startedAt = (anotherImportSetIt ? stored.importedStock : before.stock) ?? stored.stock;
  return Math.max(0, figure - Math.max(0, startedAt - stored.stock));
}

function productValues(listed: ListedProduct, stored: StoredProduct | undefined, defaults: Defaults): ProductValues {
  const title = listed.title ?? stored?.title;
  const categoryId = listed.categoryId ?? stored?.categoryId ?? defaults.category;
  if (title === undefined) throw new BadLine('the store has no product with this sku, and a new one needs a title');
  if (categoryId === undefined) throw new BadLine('a new product needs a category. Add one, or --category NAME');
  return {
    categoryId,
    sku: stored?.sku ?? listed.sku ?? null,
    title,
    brand: listed.brand ?? (stored?.brand || (listed.inferredBrand ?? '')),
    description: listed.description ?? stored?.description ?? '',
    photos: listed.photos ? JSON.stringify(listed.photos) : (stored?.photos ?? '[]'),
    dispatchDays: listed.dispatchDays ?? stored?.dispatchDays ?? DEFAULT_DISPATCH_DAYS,
    barcode: stored?.barcode ?? null,
  };
}

/** What must be written for the stored product, if there is one, to say what the list says. */
export function changeFor(
  listed: ListedProduct,
  stored: StoredProduct | undefined,
  defaults: Defaults,
  baseline: Baseline,
): Change {
  const values = productValues(listed, stored, defaults);
  const live = stored?.variants.filter((variant) => !variant.archived) ?? [];
  const pairs = listed.variants.map((variant) => ({
    variant,
    old: stored && storedVariantFor(variant, listed, stored.variants),
  }));
  if (live.length + pairs.filter(({ old }) => !old || old.archived).length > MAX_VARIANTS) {
    throw new BadLine(`with the options it already has, the product would have over ${MAX_VARIANTS}`);
  }
  // The product bears its first option's barcode, so a list of cartons alone leaves it be.
  const first = live.length > 0 ? pairs.find(({ old }) => old === live[0]) : pairs[0];
  values.barcode = first?.variant.barcode ?? values.barcode;

  const change: Change = {
    listed,
    id: stored?.id,
    values: !stored || differ<ProductValues>(values, stored, PRODUCT_COLUMNS) ? values : undefined,
    newVariants: [],
    changedVariants: [],
    brandFilled: !listed.brand && !stored?.brand && values.brand !== '',
  };
  for (const { variant, old } of pairs) {
    const next: VariantValues = {
      optionLabel: old?.optionLabel ?? variant.optionLabel ?? DEFAULT_OPTION,
      price: variant.price,
      stock: old ? stockAfter(variant.stock, old, baseline) : (variant.stock ?? defaults.stock ?? 0),
      importedStock: variant.stock ?? old?.importedStock ?? null,
      barcode: variant.barcode === values.barcode ? null : (variant.barcode ?? old?.barcode ?? null),
      archived: 0,
    };
    if (!old) change.newVariants.push(next);
    else if (differ<VariantValues>(next, old, VARIANT_COLUMNS)) change.changedVariants.push({ ...next, id: old.id });
  }
  return change;
}
