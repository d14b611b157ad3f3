import { useEffect, useState } from 'react';

/** Long enough to skip the letters of a burst, and too short to be felt. */
export const TYPING_PAUSE = 60;

/** A text once it has stopped changing. */
export function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
