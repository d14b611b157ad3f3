import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { serverOrigin } from '@/api/origin';

export interface ServerPhotoProps {
  path: string;
  onError?: () => void;
}

/** A photo from the server, whole, over its parent. It is kept on disk, so it also shows offline. */
export function ServerPhoto({ path, onError }: ServerPhotoProps): ReactNode {
  return (
    <Image
      source={serverOrigin() + path}
      recyclingKey={path}
      contentFit="contain"
      cachePolicy="memory-disk"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
