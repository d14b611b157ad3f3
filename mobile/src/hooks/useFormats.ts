import { useSyncExternalStore } from 'react';
import { FORMATS, type Formats } from '@/lib/formats';
import { translator } from '@/lib/i18n';

function subscribe(notify: () => void): () => void {
  translator.on('languageChanged', notify);
  return () => translator.off('languageChanged', notify);
}

const current = (): Formats => FORMATS[translator.language === 'tr' ? 'tr' : 'en'];

/** Money, numbers and dates in the app's language. Dates are Istanbul's. */
export const useFormats = (): Formats => useSyncExternalStore(subscribe, current);
