import type { CategoryId } from '@toptan/contract/categories';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Pictogram } from './Pictogram';
import { ServerPhoto } from './ServerPhoto';

interface ProductPictureProps {
  /** A path as the server gives it. */
  photo: string | null | undefined;
  /** Chooses the drawing that stands in for a photo that is missing or can't be loaded. */
  categoryId?: CategoryId;
  /** Gives the width, such as `w-16`. The picture is square. */
  className?: string;
}

export const ProductPicture = memo(function ProductPicture({
  photo,
  categoryId,
  className = 'w-full',
}: ProductPictureProps): ReactNode {
  // A photo that failed offline is tried again on reconnecting.
  const attempt = `${useIsOnline()} ${photo}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  const drawing = categoryId ? (
    <Pictogram faint categoryId={categoryId} size="36%" />
  ) : (
    <Glyph name="package" size={24} tone="quiet" />
  );
  return (
    <View aria-hidden className={`aspect-square items-center justify-center overflow-hidden bg-wash ${className}`}>
      {photo && failedAttempt !== attempt ? (
        <ServerPhoto path={photo} onError={() => setFailedAttempt(attempt)} />
      ) : (
        drawing
      )}
    </View>
  );
});
