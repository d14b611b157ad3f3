import { router } from 'expo-router';

/** A screen opened by a link has nothing behind it, so Back leads to Home. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

/** A route parameter as an id. Text that is no id becomes 0, which the server answers with NOT_FOUND. */
export const idFromRoute = (text: string | string[] | undefined): number =>
  typeof text === 'string' && /^\d{1,9}$/.test(text) ? Number(text) : 0;
