import type { ReactNode } from 'react';
import { AppText } from './AppText';

/** What is wrong with the control above it. Nothing is drawn without a text. */
export function FieldError({ text }: { text: string | false | undefined }): ReactNode {
  if (!text) return null;
  return (
    <AppText variant="small" tone="alert" role="alert">
      {text}
    </AppText>
  );
}
