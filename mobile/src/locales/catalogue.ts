import { defineTexts } from './define';

export const catalogueTexts = defineTexts({
  en: { soldOut: 'Sold out' },
  tr: { soldOut: 'Tükendi' },
});
