import { categoriesRoute, productPageRoute, storeFrontRoute } from '@toptan/contract/catalogue';
import { CATEGORY_IDS, CATEGORY_NAMES } from '@toptan/contract/categories';
import type { Routes } from '../http/api';
import { readProductPage } from './product-page';
import { readStoreFront } from './stores';

export const catalogueRoutes: Routes = (api, market) => {
  api.route({
    ...categoriesRoute,
    handler: () => CATEGORY_IDS.map((id) => ({ id, name: CATEGORY_NAMES[id].tr, nameEn: CATEGORY_NAMES[id].en })),
  });
  api.route({ ...productPageRoute, handler: ({ params }) => readProductPage(market, params.id) });
  api.route({ ...storeFrontRoute, handler: ({ params }) => readStoreFront(market.db, params.id) });
};
