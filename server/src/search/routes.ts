import { filterChoicesRoute, searchRoute, suggestionsRoute } from '@toptan/contract/search';
import type { Routes } from '../http/api';
import { findBarcode } from './barcodes';
import { openLiveIndex } from './index/freshness';
import { searchFilterChoices, searchProducts } from './search';
import { serializePage } from './serializer';
import { suggest } from './suggestions';

export const searchRoutes: Routes = async (api, market) => {
  const live = await openLiveIndex(market);
  api.addHook('onClose', live.close);

  api.route({
    ...searchRoute,
    serializerCompiler: () => serializePage,
    handler: async ({ query }) => {
      const bearers = await findBarcode(market.db, query.q ?? '');
      return searchProducts(await live.current(), query, bearers);
    },
  });
  api.route({
    ...filterChoicesRoute,
    handler: async ({ query }) => {
      const bearers = await findBarcode(market.db, query.q ?? '');
      return searchFilterChoices(await live.current(), query, bearers);
    },
  });
  api.route({ ...suggestionsRoute, handler: async ({ query }) => suggest(await live.current(), query.q ?? '') });
};
