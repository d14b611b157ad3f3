import type { Language } from '@toptan/contract/money';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnDevice } from '@/lib/device-storage';

export type LanguageChoice = Language | 'system';

export const useLanguageChoice = create<{ choice: LanguageChoice }>()(
  persist(() => ({ choice: 'system' as LanguageChoice }), keptOnDevice('language', 1)),
);

export function chooseLanguage(choice: LanguageChoice): void {
  useLanguageChoice.setState({ choice });
}
