import { accountTexts } from './account';
import { cartTexts } from './cart';
import { catalogueTexts } from './catalogue';
import { checkoutTexts } from './checkout';
import { commonTexts } from './common';
import { communityTexts } from './community';
import { listingTexts } from './listing';
import { ordersTexts } from './orders';
import { searchTexts } from './search';
import { sellingTexts } from './selling';
import { supportTexts } from './support';

/** A text's key starts with its feature: `t('common.retry')`. */
export const FEATURE_TEXTS = {
  common: commonTexts,
  catalogue: catalogueTexts,
  search: searchTexts,
  account: accountTexts,
  cart: cartTexts,
  checkout: checkoutTexts,
  orders: ordersTexts,
  selling: sellingTexts,
  listing: listingTexts,
  community: communityTexts,
  support: supportTexts,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof typeof FEATURE_TEXTS]: (typeof FEATURE_TEXTS)[Feature]['en'] } };
  }
}
