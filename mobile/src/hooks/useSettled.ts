import { useEffect, useState } from 'react';

/** Shorter than a thumb's gap between words, longer than its gap between letters in a burst. */
export const TYPING_PAUSE = 70;

/** A text once it has stopped changing. */
export function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
