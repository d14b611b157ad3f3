import type { ReactNode } from 'react';
import { ServerPhoto } from '@/components/catalogue/ServerPhoto';

/** The thumbnail, which the phone mostly has already, shows until the full photo covers it. */
export const SharpeningPhoto = ({ thumbnail, photo }: { thumbnail?: string; photo?: string }): ReactNode =>
  [thumbnail, photo].map((path) => path && <ServerPhoto key={path} path={path} />);
