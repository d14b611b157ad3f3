import type { ReactNode } from 'react';

/** Mounted once, for as long as the app runs. */
export function BackgroundWork(): ReactNode {
  return null;
}
