import { startOfDay } from '@toptan/contract/calendar';
import { CATEGORY_NAMES, type CategoryId } from '@toptan/contract/categories';
import { formatLira, type Kurus, type Language } from '@toptan/contract/money';

export interface Formats {
  language: Language;
  /** ₺1,250.50 */
  lira: (kurus: Kurus) => string;
  /** 41,234 */
  count: (count: number) => string;
  /** 4.5 */
  rating: (stars: number) => string;
  /** Tue 12 Jan, from `2027-01-12`. */
  day: (day: string) => string;
  /** 12 Jan 2027, from an instant or `2027-01-12`. */
  date: (when: number | string) => string;
  /** 12 Jan 2027, 14:30 */
  dateTime: (time: number) => string;
  category: (id: CategoryId) => string;
  /** Only for the app's own words: a seller's text keeps its case. */
  upper: (text: string) => string;
}

/** Intl's formatters are slow to make, so each is made once, on first use. */
function lazily<Value>(make: () => { format: (value: Value) => string }): (value: Value) => string {
  let formatter: ReturnType<typeof make> | undefined;
  return (value) => (formatter ??= make()).format(value);
}

function formatsFor(language: Language, locale: string): Formats {
  const dates = (options: Intl.DateTimeFormatOptions): ((when: number | string) => string) => {
    const format = lazily<number>(
      () =>
        new Intl.DateTimeFormat(locale, { timeZone: 'Europe/Istanbul', day: 'numeric', month: 'short', ...options }),
    );
    return (when) => format(typeof when === 'string' ? startOfDay(when) : when);
  };
  return {
    language,
    lira: (kurus) => formatLira(kurus, language),
    count: lazily<number>(() => new Intl.NumberFormat(locale)),
    rating: lazily<number>(() => new Intl.NumberFormat(locale, { minimumFractionDigits: 1, maximumFractionDigits: 1 })),
    day: dates({ weekday: 'short' }),
    date: dates({ year: 'numeric' }),
    dateTime: dates({ year: 'numeric', hour: '2-digit', minute: '2-digit' }),
    category: (id) => CATEGORY_NAMES[id][language],
    upper: (text) => (language === 'tr' ? text.replace(/i/g, 'İ') : text).toUpperCase(),
  };
}

export const FORMATS = { tr: formatsFor('tr', 'tr-TR'), en: formatsFor('en', 'en-GB') };
