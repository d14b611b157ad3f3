import { z } from 'zod';

export const categoryId = z.enum([
  'hardware',
  'kitchenware',
  'home-textiles',
  'food',
  'building-materials',
  'camping-gear',
  'stationery',
  'cosmetics',
  'car-accessories',
  'cleaning-products',
]);
export type CategoryId = z.infer<typeof categoryId>;

export const CATEGORY_IDS = categoryId.options;

export const CATEGORY_NAMES: Record<CategoryId, { tr: string; en: string }> = {
  hardware: { tr: 'Hırdavat', en: 'Hardware' },
  kitchenware: { tr: 'Züccaciye', en: 'Kitchenware' },
  'home-textiles': { tr: 'Ev Tekstili', en: 'Home textiles' },
  food: { tr: 'Gıda', en: 'Food' },
  'building-materials': { tr: 'Yapı Malzemeleri', en: 'Building materials' },
  'camping-gear': { tr: 'Kamp Malzemeleri', en: 'Camping gear' },
  stationery: { tr: 'Kırtasiye', en: 'Stationery' },
  cosmetics: { tr: 'Kozmetik', en: 'Cosmetics' },
  'car-accessories': { tr: 'Oto Aksesuar', en: 'Car accessories' },
  'cleaning-products': { tr: 'Temizlik Ürünleri', en: 'Cleaning products' },
};
