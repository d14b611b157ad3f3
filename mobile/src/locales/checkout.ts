import { defineTexts } from './define';

export const checkoutTexts = defineTexts({ en: {}, tr: {} });
