import type { CategoryId } from '@toptan/contract/categories';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { serverOrigin } from '@/api/origin';
import { Glyph } from '@/components/ui/Glyph';

interface ProductPictureProps {
  /** A path as the server gives it. */
  photo: string | null | undefined;
  /** Chooses the drawing that stands in for a missing photo. */
  categoryId?: CategoryId;
  /** Gives the width, such as `w-16`. The picture is square. */
  className?: string;
}

export function ProductPicture({ photo, className = 'w-full' }: ProductPictureProps): ReactNode {
  return (
    <View aria-hidden className={`aspect-square items-center justify-center overflow-hidden bg-wash ${className}`}>
      {photo ? (
        <Image source={serverOrigin() + photo} recyclingKey={photo} alt="" style={StyleSheet.absoluteFill} />
      ) : (
        <Glyph name="package" size={28} tone="quiet" />
      )}
    </View>
  );
}
