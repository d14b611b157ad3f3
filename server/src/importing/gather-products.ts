import { MAX_PHOTOS, MAX_VARIANTS } from '@toptan/contract/listing';
import { nameKey } from '@toptan/contract/text';
import { BadLine, checkLine, quoted, type Fault } from './faults';
import { identityKey, optionKey, type ListedDetails, type ListedProduct, type ListedRow } from './listed';

const DETAILS = {
  title: 'title',
  brand: 'brand',
  categoryId: 'category',
  description: 'description',
  dispatchDays: 'dispatch_days',
} as const;

function storeOf(row: ListedRow, onlyStore: string | undefined): string {
  const store = onlyStore ?? row.store;
  if (store === undefined) throw new BadLine('the store is missing. Add a store column, or --store NAME');
  if (onlyStore && row.store && nameKey(row.store) !== nameKey(store)) {
    throw new BadLine(`the store is ${quoted(row.store)}, but --store says ${quoted(store)}`);
  }
  return store;
}

function mergeDetail<Field extends keyof typeof DETAILS>(
  product: ListedDetails,
  line: number,
  row: ListedDetails,
  field: Field,
): void {
  const given = row[field];
  product[field] ??= given;
  if (given === undefined || given === product[field]) return;
  if (identityKey(String(product[field])) !== identityKey(String(given))) {
    throw new BadLine(
      `it has the same ${row.sku ? 'sku' : 'title'} as line ${line} but another ${DETAILS[field]}. ` +
        'Different products need different skus',
    );
  }
}

function addRow(product: ListedProduct, row: ListedRow): void {
  for (const field of Object.keys(DETAILS) as (keyof typeof DETAILS)[]) mergeDetail(product, product.line, row, field);
  if (row.photos) product.photos = [...new Set([...(product.photos ?? []), ...row.photos])];
  if (row.photos && product.photos && product.photos.length > MAX_PHOTOS) {
    product.photos.length = MAX_PHOTOS;
    throw new BadLine(`a product has at most ${MAX_PHOTOS} photos`);
  }

  const { line, optionLabel, price, stock, barcode } = row;
  const key = optionKey(optionLabel);
  const twin = product.variants.find((variant) => optionKey(variant.optionLabel) === key);
  if (twin) {
    if (twin.price === price && twin.stock === stock && twin.barcode === barcode) return;
    throw new BadLine(`it is the same product and option as line ${twin.line}, with another price, stock or barcode`);
  }
  if (product.variants.length === MAX_VARIANTS) throw new BadLine(`a product has at most ${MAX_VARIANTS} options`);
  product.variants.push({ line, optionLabel, price, stock, barcode });
}

/** Rows with the same store and sku, or the same store and title where there is no sku, are one product. */
export function gatherProducts(rows: ListedRow[], onlyStore: string | undefined, faults: Fault[]): ListedProduct[] {
  const products = new Map<string, ListedProduct>();
  const spellings = new Map<string, string>();
  const firstSpellingOf = (store: string): string => {
    const first = spellings.get(store) ?? spellings.get(nameKey(store)) ?? store;
    if (!spellings.has(store)) spellings.set(store, first).set(nameKey(store), first);
    return first;
  };

  for (const row of rows) {
    checkLine(faults, row.line, () => {
      const store = firstSpellingOf(storeOf(row, onlyStore));
      const name = row.sku ?? row.title;
      if (name === undefined) throw new BadLine('the title is empty');
      const key = `${store}\n${row.sku ? 'sku' : 'title'}\n${identityKey(name)}`;
      const product = products.get(key) ?? { line: row.line, store, sku: row.sku, variants: [] };
      products.set(key, product);
      addRow(product, row);
    });
  }
  return [...products.values()];
}
