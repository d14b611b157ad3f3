import { defineTexts } from './define';

export const listingTexts = defineTexts({ en: {}, tr: {} });
