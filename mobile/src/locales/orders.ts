import { defineTexts } from './define';

export const ordersTexts = defineTexts({ en: {}, tr: {} });
