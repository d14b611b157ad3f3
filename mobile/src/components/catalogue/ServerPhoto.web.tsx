import type { ReactNode } from 'react';
import type { ServerPhotoProps } from './ServerPhoto';

/** The browser's own element already decodes off the main thread and caches. */
export function ServerPhoto({ path, onError }: ServerPhotoProps): ReactNode {
  return (
    <img
      key={path}
      src={path}
      alt=""
      decoding="async"
      draggable={false}
      onError={onError}
      className="absolute inset-0 h-full w-full object-contain"
    />
  );
}
