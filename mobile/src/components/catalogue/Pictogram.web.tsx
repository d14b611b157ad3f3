import type { ReactNode } from 'react';
import { PICTOGRAMS } from '@/constants/pictograms';
import type { PictogramProps } from './Pictogram';

/** A mask, because react-native-web tints through an SVG filter for each image. */
export function Pictogram({ categoryId, size, tone = 'ink' }: PictogramProps): ReactNode {
  const { uri } = PICTOGRAMS[categoryId] as { uri: string };
  return (
    <div
      style={{ width: size, height: size, background: `rgb(var(--${tone}))`, mask: `url(${uri}) center / contain` }}
    />
  );
}
