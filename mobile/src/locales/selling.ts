import { defineTexts } from './define';

export const sellingTexts = defineTexts({ en: {}, tr: {} });
