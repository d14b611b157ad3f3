import { fold } from '@toptan/contract/text';
import { quoted } from '../faults';
import { isBlank, type Cell, type SheetRow } from './sheet';

/** Each column's headings. Those after the bar are vaguer, and count only when none before it is there. */
const HEADINGS = {
  store: 'store, store name, mağaza, mağaza adı | satıcı, dükkan',
  sku: 'sku, stok kodu, stok kod, stock code | ürün kodu, ürün kod, malzeme kodu, product code, item code | kod, kodu',
  title:
    'title, ürün adı, ürün ad, ürün ismi, stok adı, malzeme adı, product name, product title | ' +
    'başlık, ürün, ad, adı, isim, name, product',
  brand: 'brand, marka, markası, marka adı',
  category: 'category, category id, kategori, kategorisi, kategori adı, ürün kategorisi | ana kategori',
  option: 'option, option label, seçenek, varyant, variant | birim, birimi, unit',
  colour: 'colour, color, renk',
  size: 'size, beden, ebat',
  price: 'price, fiyat, fiyatı, birim fiyat, birim fiyatı, satış fiyatı, toptan fiyat, toptan fiyatı, unit price',
  currency: 'currency, para birimi, döviz, döviz cinsi, döviz türü, pb',
  stock: 'stock, stok, stok adedi, stok adet, stok miktarı, mevcut stok | miktar, quantity, qty',
  barcode: 'barcode, barkod, barkodu, barkod no, barkod numarası | ean, gtin',
  description: 'description, açıklama, açıklaması, ürün açıklaması',
  dispatch_days: 'dispatch days, kargo süresi, sevk süresi, hazırlık süresi, kargoya veriliş süresi',
  photos: 'photos, photo, fotoğraflar, fotoğraf, görseller, görsel, resimler, resim, images, image',
};

export type Column = keyof typeof HEADINGS;
export const COLUMNS = Object.keys(HEADINGS) as Column[];

/** Headings that the operator names with `--column`. An empty one leaves the column unread. */
export type ChosenHeadings = Partial<Record<Column, string>>;

export const HEADER_WITHIN_ROWS = 50;

const lettersOf = (heading: Cell): string => fold(String(heading ?? '')).replace(/[^a-z0-9$€£]/g, '');

/** "Fiyat (TL, KDV dahil)" is the price. "Fiyat (USD)" and "Fiyat (KDV hariç)" are not. */
const headingKey = (heading: Cell): string =>
  lettersOf(String(heading ?? '').replace(/\((adet|gün|days)\)/i, ''))
    .replace(/kdv(dahil|li)/, '')
    .replace(/(tl|try)$/, '');

const KEYS = new Map(
  COLUMNS.map((column) => [column, HEADINGS[column].split('|').map((rank) => rank.split(',').map(headingKey))]),
);

/** The places in a row that could be each column. */
function candidates(cells: Cell[], chosen: ChosenHeadings): Map<Column, number[]> {
  const taken = Object.values(chosen).map(lettersOf);
  const keys = cells.map((cell) => (taken.includes(lettersOf(cell)) ? '' : headingKey(cell)));
  const placesOf = (column: Column): number[] | undefined => {
    const heading = chosen[column];
    if (heading === '') return [];
    if (heading) return cells.flatMap((cell, place) => (lettersOf(cell) === lettersOf(heading) ? [place] : []));
    const ranks = KEYS.get(column)?.map((rank) => keys.flatMap((key, place) => (rank.includes(key) ? [place] : [])));
    return ranks?.find((places) => places.length > 0);
  };
  const found = COLUMNS.map((column) => [column, placesOf(column) ?? []] as const);
  return new Map(found.filter(([, places]) => places.length > 0));
}

/** The row near the top that names the most columns, with their number. */
export function likeliestHeader(rows: SheetRow[], chosen: ChosenHeadings): { row?: SheetRow; known: number } {
  return rows
    .slice(0, HEADER_WITHIN_ROWS)
    .map((row) => ({ row, known: candidates(row.cells, chosen).size }))
    .reduce<{ row?: SheetRow; known: number }>((best, next) => (next.known > best.known ? next : best), { known: 0 });
}

export interface Header extends SheetRow {
  places: Partial<Record<Column, number>>;
  ignored: string[];
}

export function findHeader(rows: SheetRow[], chosen: ChosenHeadings): Header {
  const { row } = likeliestHeader(rows, chosen);
  if (!row) {
    throw new Error(
      `Found no header in the first ${HEADER_WITHIN_ROWS} rows. ` +
        'A list needs a row of headings such as title, category, price or Ürün Adı, Kategori, Fiyat.',
    );
  }
  const headingAt = (place: number): string => String(row.cells[place]).trim();
  const refuse = (cause: string, column: Column): never => {
    throw new Error(`Line ${row.line}: ${cause}. Name the one to read with --column ${column}=HEADING.`);
  };

  const places: Header['places'] = {};
  for (const [column, found] of candidates(row.cells, chosen)) {
    if (found.length > 1)
      refuse(`${found.map(headingAt).map(quoted).join(' and ')} could each be the ${column}`, column);
    places[column] = found[0];
  }
  const filled = row.cells.flatMap((cell, place) => (isBlank(cell) ? [] : [place]));
  const needed = [
    places.sku === undefined ? 'title' : 'sku',
    'price',
    ...COLUMNS.filter((column) => chosen[column]),
  ] as const;
  const missing = needed.find((column) => places[column] === undefined);
  if (missing) refuse(`there is no ${missing} column among ${filled.map(headingAt).map(quoted).join(', ')}`, missing);

  const read = Object.values(places);
  return { ...row, places, ignored: filled.filter((place) => !read.includes(place)).map(headingAt) };
}
