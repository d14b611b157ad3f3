import type { Language } from '@toptan/contract/money';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { FEATURE_TEXTS } from '@/locales/features';
import { useLanguageChoice } from '@/stores/language';

const textsIn = (language: Language): { translation: object } => ({
  translation: Object.fromEntries(Object.entries(FEATURE_TEXTS).map(([feature, texts]) => [feature, texts[language]])),
});

function currentLanguage(): Language {
  const { choice } = useLanguageChoice.getState();
  if (choice !== 'system') return choice;
  const spoken = getLocales().find(({ languageCode }) => languageCode === 'tr' || languageCode === 'en');
  return spoken?.languageCode === 'tr' ? 'tr' : 'en';
}

export const translator = createInstance();

void translator.use(initReactI18next).init({
  resources: { en: textsIn('en'), tr: textsIn('tr') },
  lng: currentLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});

/** Applies the choice made in Account or, without one, the phone's language. */
export function applyLanguage(): void {
  const language = currentLanguage();
  if (language !== translator.language) void translator.changeLanguage(language);
}

useLanguageChoice.subscribe(applyLanguage);
