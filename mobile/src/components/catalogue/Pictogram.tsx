import type { CategoryId } from '@toptan/contract/categories';
import type { ReactNode } from 'react';
import { Image } from 'react-native';
import type { Tone } from '@/components/ui/AppText';
import { PICTOGRAMS } from '@/constants/pictograms';
import { usePalette } from '@/hooks/usePalette';

export interface PictogramProps {
  categoryId: CategoryId;
  size: number | `${number}%`;
  tone?: Tone;
}

export function Pictogram({ categoryId, size, tone = 'ink' }: PictogramProps): ReactNode {
  const tintColor = usePalette()[tone];
  return (
    <Image
      aria-hidden
      source={PICTOGRAMS[categoryId]}
      tintColor={tintColor}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}
