import type { CategoryId } from '@toptan/contract/categories';
import type { Kurus } from '@toptan/contract/money';

// What a list says. Undefined means that it doesn't say, so the stored value stands.

export interface ListedVariant {
  line: number;
  optionLabel?: string;
  price: Kurus;
  stock?: number;
  barcode?: string;
}

export interface ListedDetails {
  sku?: string;
  title?: string;
  brand?: string;
  categoryId?: CategoryId;
  description?: string;
  dispatchDays?: number;
  /** Files as the list names them, until they are stored; then their names in the photo storage. */
  photos?: string[];
}

export type ListedRow = ListedDetails & ListedVariant & { store?: string };

export interface ListedProduct extends ListedDetails {
  line: number;
  store: string;
  variants: ListedVariant[];
  /** The brand that the title opens with, for a product that has none. */
  inferredBrand?: string;
  /** When a new product counts as added, if not now. */
  createdAt?: number;
}

export const DEFAULT_OPTION = 'Adet';

const PLAIN: Record<string, string> = {
  İ: 'i',
  ı: 'i',
  '‘': "'",
  '’': "'",
  '´': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};

/** Ignores letter case, spacing and the kind of apostrophe or dash. It keeps accents, since a masa is not a maşa. */
export const identityKey = (text: string): string =>
  text
    .normalize()
    .replace(/[İı‘’´“”–—]|\s{2,}|[^\S ]/g, (found) => PLAIN[found] ?? ' ')
    .toLowerCase();

export const optionKey = (label: string | undefined): string => identityKey(label || DEFAULT_OPTION);
