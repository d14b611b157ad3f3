import { thumbnailPath } from '@toptan/contract/catalogue';
import { photoNamesOf } from './photo-names';

/** The picture that stands for a product in a list, from its `photos` column. */
export const firstThumbnailOf = (column: string): string | null => photoNamesOf(column).map(thumbnailPath)[0] ?? null;
