import type { CategoryId } from '@toptan/contract/categories';
import type { ReactNode } from 'react';
import { Image, type DimensionValue } from 'react-native';
import type { Tone } from '@/components/ui/AppText';
import { PICTOGRAMS } from '@/constants/pictograms';
import { usePalette } from '@/hooks/usePalette';

export function Pictogram({
  categoryId,
  size,
  tone = 'ink',
}: {
  categoryId: CategoryId;
  size: DimensionValue;
  tone?: Tone;
}): ReactNode {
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
