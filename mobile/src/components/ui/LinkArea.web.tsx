import type { MouseEvent, ReactNode } from 'react';
import type { LinkAreaProps } from './LinkArea';

/** A real link: react-native-web's ignores the Enter key, and redraws on every hover, focus and press. */
export function LinkArea({ href, onPress, className, testID, children }: LinkAreaProps): ReactNode {
  function follow(event: MouseEvent): void {
    if (event.ctrlKey || event.metaKey || event.shiftKey) return;
    event.preventDefault();
    onPress();
  }
  return (
    <a href={href} onClick={follow} data-testid={testID} className={`link-area ${className}`}>
      {children}
    </a>
  );
}
