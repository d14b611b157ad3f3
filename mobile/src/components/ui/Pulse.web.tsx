import type { ReactNode } from 'react';

/** In a browser, `Animated` would redraw through React on every frame. */
export const Pulse = ({ children }: { children: ReactNode }): ReactNode => (
  <div className="web:motion-safe:animate-pulse">{children}</div>
);
