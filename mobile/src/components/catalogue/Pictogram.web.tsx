import type { ReactNode } from 'react';
import { FAINT, PICTOGRAMS } from '@/constants/pictograms';
import type { PictogramProps } from './Pictogram';

/** A mask, because react-native-web tints through an SVG filter for each image. */
export function Pictogram({ categoryId, size, faint }: PictogramProps): ReactNode {
  const { uri } = PICTOGRAMS[categoryId] as { uri: string };
  return (
    <div
      style={{
        width: size,
        height: size,
        background: `rgb(var(--ink) / ${faint ? FAINT : 1})`,
        mask: `url(${uri}) center / contain`,
      }}
    />
  );
}
