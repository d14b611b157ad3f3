import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { CardPageProps } from './CardPage';

/** Banks refuse to be framed, so the browser leaves for the page and comes back at /payment. */
export function CardPage({ session, onEnd }: CardPageProps): ReactNode {
  const close = useEffectEvent(() => onEnd(false));
  useEffect(() => {
    // The browser's Back may revive the app as it was left.
    const onShow = (event: PageTransitionEvent): void => void (event.persisted && close());
    window.addEventListener('pageshow', onShow);
    window.location.assign(session.url);
    return () => window.removeEventListener('pageshow', onShow);
  }, [session.url]);
  return null;
}
