import { fold } from '@toptan/contract/text';
import type { Db } from '../db/connect';
import type { ListedProduct } from './listed';
import { storedProducts } from './queries';

/** What sellers put in the brand column for want of a brand, and common words that open titles in any trade. */
const NEVER_BRANDS = new Set(
  fold(
    'diğer yok markasız marka genel muhtelif çeşitli oem other generic noname yerli ithal özel ' +
      'mini mega maxi jumbo süper ultra ekstra lüks eko pratik doğal organik klasik modern yeni ' +
      'altın gümüş çelik bakır demir cam ahşap plastik pastel beyaz siyah mavi yeşil sarı kırmızı ev oto set',
  ).split(' '),
);

const MAX_BRAND_WORDS = 4;
/** A brand opens this many titles for each one that uses it as a plain word. */
const OPENINGS_PER_PLAIN_USE = 4;

interface Titled {
  title?: string;
  brand?: string;
}

interface Brand {
  /** As most products spell it. */
  spelling: string;
  products: number;
  openings: number;
  plainUses: number;
}

const wordsOf = (text: string): string[] => fold(text).match(/[\p{L}\p{N}]+(?:['’]\p{L}+)?/gu) ?? [];

/** Known brands, with the evidence on whether each is also an everyday word. */
class Brands {
  private readonly byKey = new Map<string, Brand>();
  private readonly firstWords = new Set<string>();

  constructor(productsBySpelling: Map<string, number>) {
    for (const [spelling, products] of productsBySpelling) {
      const words = wordsOf(spelling);
      const key = words.join(' ');
      if (!/\p{L}.*\p{L}.*\p{L}|^\d\p{L}$/u.test(key) || NEVER_BRANDS.has(key)) continue;
      if (products <= (this.byKey.get(key)?.products ?? 0)) continue;
      this.byKey.set(key, { spelling, products, openings: 0, plainUses: 0 });
      this.firstWords.add(words[0] ?? '');
    }
  }

  /** The longest brand that starts at a word. */
  at(words: string[], start = 0): { brand: Brand; key: string; length: number } | undefined {
    if (!this.firstWords.has(words[start] ?? '')) return undefined;
    for (let length = Math.min(MAX_BRAND_WORDS, words.length - start); length > 0; length--) {
      const key = words.slice(start, start + length).join(' ');
      const brand = this.byKey.get(key);
      if (brand) return { brand, key, length };
    }
    return undefined;
  }

  /** A word is plain where it stands inside a title, or opens another brand's. */
  weigh({ title = '', brand = '' }: Titled): void {
    const words = wordsOf(title);
    for (let start = 0; start < words.length; start++) {
      const found = this.at(words, start);
      if (!found) continue;
      const isOwn = ` ${wordsOf(brand).join(' ')} `.includes(` ${found.key} `);
      if (start === 0 && (isOwn || brand === '')) found.brand.openings++;
      else if (!isOwn) found.brand.plainUses++;
      start += found.length - 1;
    }
  }
}

async function knownBrands(db: Db, listed: ListedProduct[]): Promise<Brands> {
  const stored = await db
    .selectFrom('products')
    .select(({ fn }) => ['brand', fn.countAll<number>().as('products')])
    .groupBy('brand')
    .orderBy('brand')
    .execute();
  const counts = new Map(stored.map(({ brand, products }) => [brand, products]));
  for (const { brand } of listed) if (brand) counts.set(brand, (counts.get(brand) ?? 0) + 1);
  return new Brands(counts);
}

/**
 * Sets `inferredBrand` where a product has no brand and its title opens with one that the catalogue or the list knows.
 * `storedIdOf` keeps a product that is in both from counting twice, so a second run weighs the same titles as the first.
 */
export async function inferBrands(
  db: Db,
  listed: ListedProduct[],
  storedIdOf: (product: ListedProduct) => number | undefined,
): Promise<void> {
  const unbranded = listed.filter((product) => !product.brand);
  if (unbranded.length === 0) return;
  const brands = await knownBrands(db, listed);
  const candidates = unbranded.flatMap((product) => {
    const found = brands.at(wordsOf(product.title ?? ''));
    return found ? [{ product, brand: found.brand }] : [];
  });
  if (candidates.length === 0) return;

  const listedById = new Map(listed.map((product) => [storedIdOf(product), product]));
  for await (const page of storedProducts(db)) {
    for (const stored of page) {
      const { title = stored.title, brand = stored.brand } = listedById.get(stored.id) ?? {};
      brands.weigh({ title, brand });
    }
  }
  for (const product of listed) if (storedIdOf(product) === undefined) brands.weigh(product);
  for (const { product, brand } of candidates) {
    if (brand.openings >= brand.plainUses * OPENINGS_PER_PLAIN_USE) product.inferredBrand = brand.spelling;
  }
}
