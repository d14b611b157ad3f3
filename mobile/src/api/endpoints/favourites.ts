import {
  addFavouriteRoute,
  favouriteIdsRoute,
  favouritesRoute,
  removeFavouriteRoute,
} from '@toptan/contract/favourites';
import type { AnswerOf } from '@toptan/contract/route';
import { callRoute } from '../client';

export const fetchFavourites = (page: number, signal?: AbortSignal): Promise<AnswerOf<typeof favouritesRoute>> =>
  callRoute(favouritesRoute, { query: { page }, signal });

export const fetchFavouriteIds = async (signal?: AbortSignal): Promise<number[]> =>
  (await callRoute(favouriteIdsRoute, { signal })).ids;

export const sendFavourite = (id: number, liked: boolean): Promise<unknown> =>
  liked ? callRoute(addFavouriteRoute, { params: { id } }) : callRoute(removeFavouriteRoute, { params: { id } });
