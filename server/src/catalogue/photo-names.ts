import { thumbnailPath } from '@toptan/contract/catalogue';

/** Reads the `products.photos` column. */
export const photoNamesOf = (column: string): string[] => JSON.parse(column) as string[];

/** The picture that stands for a product in a list, from its `photos` column. */
export function firstThumbnailOf(column: string): string | null {
  const [name] = photoNamesOf(column);
  return name === undefined ? null : thumbnailPath(name);
}
