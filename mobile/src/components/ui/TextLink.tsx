import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { AppText, type Tone } from './AppText';

interface TextLinkProps {
  label: string;
  onPress: () => unknown;
  tone?: Tone;
  className?: string;
}

/** A minor action as underlined text, with a full-size touch target. */
export function TextLink({ label, onPress, tone, className = '' }: TextLinkProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => void onPress()}
      className={`min-h-11 min-w-11 justify-center py-2 active:opacity-60 ${className}`}
    >
      <AppText variant="smallStrong" tone={tone} className="underline">
        {label}
      </AppText>
    </Pressable>
  );
}
