import { defineTexts } from './define';

export const communityTexts = defineTexts({ en: {}, tr: {} });
