import { MAX_QUERY_LENGTH } from '@toptan/contract/search';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { InputBox } from '@/components/ui/InputBox';
import { TYPING_PAUSE } from '@/hooks/useSettled';
import { useIsCramped } from '@/hooks/useTextRoom';
import { useSearchFocus } from '@/stores/search-focus';

/** Results that come within this time are drawn together with the new search, which spares a slow phone one redraw. */
const PATIENCE = 200;

interface SearchFieldProps {
  label: string;
  /** The text that is being searched for. */
  text: string;
  /** Called when typing pauses, to fetch the results ahead. The next letter aborts it. */
  onPause: (text: string, signal: AbortSignal) => Promise<void>;
  /** Called when those results are in, or are taking their time. */
  onType: (text: string) => void;
  onSubmit: (text: string) => void;
}

/** Holds the keystrokes itself, so that a letter redraws only the field. */
export function SearchField({ label, text, onPause, onType, onSubmit }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const cramped = useIsCramped();
  const input = useRef<TextInput>(null);
  const [unsent, setUnsent] = useState<string>();
  if (unsent === text) setUnsent(undefined);
  const shown = unsent ?? text;

  const fetchAhead = useEffectEvent(onPause);
  const send = useEffectEvent(onType);
  useEffect(() => {
    if (unsent === undefined) return;
    const typedOn = new AbortController();
    let sent = false;
    const timer = setTimeout(async () => {
      await Promise.race([fetchAhead(unsent, typedOn.signal), new Promise((resume) => setTimeout(resume, PATIENCE))]);
      sent = !typedOn.signal.aborted;
      if (sent) send(unsent);
    }, TYPING_PAUSE);
    return () => {
      clearTimeout(timer);
      if (!sent) typedOn.abort();
    };
  }, [unsent]);

  const { wanted } = useSearchFocus();
  useFocusEffect(
    useCallback(() => {
      if (!wanted) return;
      const frame = requestAnimationFrame(() => {
        input.current?.focus();
        useSearchFocus.setState({ wanted: false });
      });
      return () => cancelAnimationFrame(frame);
    }, [wanted]),
  );

  const clear = (): void => {
    setUnsent('');
    input.current?.focus();
  };
  return (
    <InputBox
      ref={input}
      role="searchbox"
      aria-label={label}
      placeholder={cramped ? t('common.tabs.search') : label}
      value={shown}
      onChangeText={setUnsent}
      onSubmitEditing={() => onSubmit(shown)}
      maxLength={MAX_QUERY_LENGTH}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      leading={<Glyph name="search" size={18} tone="quiet" />}
      trailing={shown !== '' && <GlyphButton icon="x" label={t('search.clearText')} onPress={clear} />}
      className="flex-1"
    />
  );
}
