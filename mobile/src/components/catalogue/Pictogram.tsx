import type { CategoryId } from '@toptan/contract/categories';
import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { FAINT, PICTOGRAMS } from '@/constants/pictograms';
import { usePalette } from '@/hooks/usePalette';

export interface PictogramProps {
  categoryId: CategoryId;
  size: number | `${number}%`;
  /** For standing in for a photo, where the title beside it should lead. */
  faint?: boolean;
}

export function Pictogram({ categoryId, size, faint }: PictogramProps): ReactNode {
  const tintColor = usePalette().ink;
  return (
    <Image
      aria-hidden
      source={PICTOGRAMS[categoryId]}
      tintColor={tintColor}
      fadeDuration={0}
      style={{ width: size, height: size, opacity: faint ? FAINT : 1 }}
    />
  );
}
