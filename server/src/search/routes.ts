import { filterChoicesRoute, searchRoute, suggestionsRoute, type SearchQuery } from '@toptan/contract/search';
import type { Routes } from '../http/api';
import { findBarcode } from './barcodes';
import { openLiveIndex } from './index/freshness';
import { searchFilterChoices, searchProducts } from './search';
import { suggest } from './suggestions';

export const searchRoutes: Routes = async (api, market) => {
  const live = await openLiveIndex(market);
  api.addHook('onClose', live.close);

  api.route<{ Reply: Buffer; Querystring: SearchQuery }>({
    ...searchRoute,
    handler: async ({ query }, reply) => {
      void reply.type('application/json; charset=utf-8');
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
