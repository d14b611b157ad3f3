import { fetchFavourites, sendFavourite } from '@/api/endpoints/favourites';
import { pagedOptions } from '@/hooks/usePagedQuery';
import { showToast } from '@/stores/toast';
import { privateKey } from './query-keys';
import { serverData } from './server-data';
import { wordFailure } from './word-failure';

const FAVOURITES = { queryKey: privateKey('favourites') };
export const FAVOURITE_IDS_KEY = privateKey('favourites', 'ids');
export const FAVOURITE_PAGES = { queryKey: privateKey('favourites', 'pages'), fetchPage: fetchFavourites };

/** Adds or removes a favourite, and tells whether that worked. A failure is shown to the user. */
export async function markFavourite(productId: number, liked: boolean): Promise<boolean> {
  try {
    await sendFavourite(productId, liked);
  } catch (error) {
    showToast(wordFailure(error));
    return false;
  }
  // An answer already on its way is from before the change.
  await serverData.cancelQueries(FAVOURITES);
  serverData.setQueryData<number[]>(
    FAVOURITE_IDS_KEY,
    (ids) => ids && [...ids.filter((id) => id !== productId), ...(liked ? [productId] : [])],
  );
  void serverData.invalidateQueries(FAVOURITES);
  // Fetched now, so that the list opens without a signal later.
  void serverData.prefetchInfiniteQuery(pagedOptions(FAVOURITE_PAGES));
  return true;
}
