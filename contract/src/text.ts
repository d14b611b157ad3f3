/** Lower case without accents, as a buyer without Turkish letters types: I, İ, ı and i all become i. */
export const fold = (text: string): string =>
  (/^[ -~]*$/.test(text) ? text : text.replace(/[İIı]/g, 'i').normalize('NFD').replace(/\p{M}/gu, '')).toLowerCase();

/** The key under which spellings of a name are one: `BOSCH`, `Bosch` and `bosch `. */
export const nameKey = (name: string): string => fold(name).trim().replace(/\s+/g, ' ');

export const compareNames: (a: string, b: string) => number = new Intl.Collator('tr').compare;
