import { addAddressRoute, addressesRoute, editAddressRoute, removeAddressRoute } from '@toptan/contract/addresses';
import {
  addFavouriteRoute,
  favouriteIdsRoute,
  favouritesRoute,
  removeFavouriteRoute,
} from '@toptan/contract/favourites';
import { memberOf } from '../http/access';
import type { Routes } from '../http/api';
import { addAddress, editAddress, listAddresses, removeAddress } from './addresses';
import { addFavourite, favouriteIds, listFavourites, removeFavourite } from './favourites';
import { signInRoutes } from './sign-in-routes';

const addressRoutes: Routes = (api, { db }) => {
  api.route({ ...addressesRoute, handler: (request) => listAddresses(db, memberOf(request).id) });
  api.route({ ...addAddressRoute, handler: (request) => addAddress(db, memberOf(request).id, request.body) });
  api.route({
    ...editAddressRoute,
    handler: (request) => editAddress(db, memberOf(request).id, request.params.id, request.body),
  });
  api.route({
    ...removeAddressRoute,
    handler: async (request) => {
      await removeAddress(db, memberOf(request).id, request.params.id);
      return { ok: true } as const;
    },
  });
};

const favouriteRoutes: Routes = (api, market) => {
  const { db } = market;
  api.route({ ...favouritesRoute, handler: (request) => listFavourites(db, memberOf(request).id, request.query.page) });
  api.route({
    ...favouriteIdsRoute,
    handler: async (request) => ({ ids: await favouriteIds(db, memberOf(request).id) }),
  });
  api.route({
    ...addFavouriteRoute,
    handler: async (request) => {
      await addFavourite(market, memberOf(request).id, request.params.id);
      return { ok: true } as const;
    },
  });
  api.route({
    ...removeFavouriteRoute,
    handler: async (request) => {
      await removeFavourite(db, memberOf(request).id, request.params.id);
      return { ok: true } as const;
    },
  });
};

export const accountRoutes: Routes = async (api, market) => {
  for (const routes of [signInRoutes, addressRoutes, favouriteRoutes]) await routes(api, market);
};
