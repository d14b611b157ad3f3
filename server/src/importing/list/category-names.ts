import { CATEGORY_IDS, CATEGORY_NAMES, type CategoryId } from '@toptan/contract/categories';
import { fold } from '@toptan/contract/text';

/** What sellers also call a category. */
const OTHER_NAMES: Partial<Record<CategoryId, string[]>> = {
  hardware: ['Nalbur', 'Nalburiye'],
  kitchenware: ['Zücaciye', 'Mutfak', 'Mutfak Gereçleri', 'Mutfak Eşyaları'],
  'home-textiles': ['Ev Tekstil'],
  'building-materials': ['Yapı', 'İnşaat', 'İnşaat Malzemeleri'],
  'camping-gear': ['Camping'],
  'car-accessories': ['Oto', 'Oto Aksesuarı', 'Oto Aksesuarları'],
  'cleaning-products': ['Cleaning'],
};

/** "Temizlik", "Temizlik Ürünleri" and "TEMİZLİK MALZEMESİ" are one name. */
const keyOf = (name: string): string =>
  fold(name)
    .replace(/[^a-z0-9]/g, '')
    .replace(/(urunleri|urunu|malzemeleri|malzemesi)$/, '');

const BY_KEY = new Map(
  CATEGORY_IDS.flatMap((id) =>
    [id, ...Object.values(CATEGORY_NAMES[id]), ...(OTHER_NAMES[id] ?? [])].map((name) => [keyOf(name), id] as const),
  ),
);

export const categoryNamed = (name: string): CategoryId | undefined => BY_KEY.get(keyOf(name));

export const CATEGORY_CHOICES = CATEGORY_IDS.map((id) => CATEGORY_NAMES[id].tr).join(', ');
