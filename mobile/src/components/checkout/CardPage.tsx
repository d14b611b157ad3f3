import type { CardSession } from '@toptan/contract/payment';
import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

export interface CardPageProps {
  session: CardSession;
  /** `returned` if the page reached its success address. */
  onEnd: (returned: boolean) => void;
}

/** The bank's own page. */
export function CardPage({ session, onEnd }: CardPageProps): ReactNode {
  function goesOn({ url }: { url: string }): boolean {
    const returned = url.startsWith(session.successUrl);
    if (!returned && !url.startsWith(session.failureUrl)) return true;
    onEnd(returned);
    return false;
  }
  // Android doesn't ask before following the redirect of a form's POST, so finished navigations are watched too.
  return (
    <WebView
      testID="card-page"
      source={{ uri: session.url }}
      onShouldStartLoadWithRequest={goesOn}
      onNavigationStateChange={goesOn}
      onError={() => onEnd(false)}
      startInLoadingState
    />
  );
}
