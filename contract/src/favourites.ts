import { z } from 'zod';
import { defineRoute } from './route';
import { productSummary } from './search';
import { done, id, idParams, pageOf, pageQuery } from './wire';

export const MAX_FAVOURITES = 1000;

export const favouritesRoute = defineRoute({
  method: 'GET',
  url: '/favourites',
  schema: {
    summary: 'Favourite products that are on sale, last added first',
    querystring: pageQuery,
    response: { 200: pageOf(productSummary) },
  },
});

export const favouriteIdsRoute = defineRoute({
  method: 'GET',
  url: '/favourites/ids',
  schema: { summary: 'The product ids of all those favourites', response: { 200: z.object({ ids: z.array(id) }) } },
});

export const addFavouriteRoute = defineRoute({
  method: 'PUT',
  url: '/favourites/:id',
  schema: { summary: 'Make a product a favourite', params: idParams, response: { 200: done } },
});

export const removeFavouriteRoute = defineRoute({
  method: 'DELETE',
  url: '/favourites/:id',
  schema: { summary: 'Take a product out of the favourites', params: idParams, response: { 200: done } },
});
