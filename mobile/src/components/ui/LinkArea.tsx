import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

export interface LinkAreaProps {
  /** Where `onPress` leads, for a browser's "open in new tab". */
  href: string;
  onPress: () => void;
  className: string;
  testID?: string;
  children: ReactNode;
}

/** A tile or row that leads to another screen. */
export const LinkArea = ({ href: _, ...pressable }: LinkAreaProps): ReactNode => (
  <Pressable role="link" {...pressable} />
);
