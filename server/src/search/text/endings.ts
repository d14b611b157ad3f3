// The two endings that product names carry: the plural (bardaklar), and the possessive that closes a compound
// (çay bardağı). Endings that make another word, such as tuzlu and tuzluk, are left alone. All text here is folded.

/** How often the catalogue uses a folded word. */
export type Usage = (key: string) => number;

const IRREGULAR_POSSESSIVES = new Map(
  Object.entries({ su: 'suyu', agiz: 'agzi', burun: 'burnu', omuz: 'omzu', boyun: 'boynu', hat: 'hatti' }),
);
const IRREGULAR_STEMS = new Map([...IRREGULAR_POSSESSIVES].map(([stem, form]) => [form, stem]));

const SOFTENED: Record<string, string> = { p: 'b', t: 'd', k: 'g' };
const HARDENED: Record<string, string> = { b: 'p', d: 't', g: 'k' };
const PLURALS = ['lar', 'ler', 'lari', 'leri'];

/** A word's forms differ from it in no more than this many last letters. */
export const LONGEST_ENDING = 6;

const isStem = (key: string): boolean => key.length >= 2 && /[aeiou]/.test(key);

/** What the possessive of `stem` can be, by vowel harmony. */
function possessivesOf(stem: string, usage: Usage): string[] {
  const irregular = IRREGULAR_POSSESSIVES.get(stem);
  if (irregular) return [irregular];
  const vowel = /[ou][^aeiou]*$/.test(stem) ? 'u' : 'i';
  if (/[aeiou]$/.test(stem)) return [`${stem}s${vowel}`];
  const soft = SOFTENED[stem.at(-1)!];
  const forms = soft ? [stem + vowel, stem.slice(0, -1) + soft + vowel] : [stem + vowel];
  return forms.filter((form) => !isNounItself(form, usage));
}

/** kapı is not kap with an ending, since the catalogue puts endings on it: kapısı, kapılar. */
function isNounItself(key: string, usage: Usage): boolean {
  const inflected = usage(`${key}s${key.at(-1)}`) + usage(`${key}lar`) + usage(`${key}ler`);
  return inflected * 100 > usage(key);
}

/** The stems of which `key` can be the possessive: bardak and bardag for bardağı. */
export function possessedStems(key: string, usage: Usage): string[] {
  const irregular = IRREGULAR_STEMS.get(key);
  if (irregular) return [irregular];
  if (!/[iu]$/.test(key)) return [];
  const hard = HARDENED[key.at(-2)!];
  const stems = [key.slice(0, -1), key.slice(0, -2), ...(hard ? [key.slice(0, -2) + hard] : [])];
  const singular = stems.filter((stem) => isStem(stem) && possessivesOf(stem, usage).includes(key));
  return /l[ae]ri$/.test(key) ? [key.slice(0, -4)].filter(isStem) : singular;
}

/** The word itself, and what it is without its ending. */
export function stemsOf(key: string, usage: Usage): string[] {
  const singular = /l[ae]r$/.test(key) ? [key.slice(0, -3)].filter(isStem) : [];
  return [key, ...singular, ...possessedStems(key, usage)];
}

/** Every form that a word can take, itself included. Most won't be in the catalogue. */
export function formsOf(key: string, usage: Usage): string[] {
  const forms = stemsOf(key, usage)
    .filter(isStem)
    .flatMap((stem) => [stem, ...possessivesOf(stem, usage), ...PLURALS.map((plural) => stem + plural)]);
  return [...new Set([key, ...forms])];
}

const CASE_ENDINGS = [/n?[dt][ae]n?$/, /n?[iu]n$/, /[ny]?[aeiu]$/, /y?l[ae]$/];

/** What a word may be without a case ending, as in mutfakta or matkabın. Titles seldom have one; buyers may. */
export const withoutCase = (key: string): string[] =>
  CASE_ENDINGS.map((ending) => key.replace(ending, ''))
    .filter((stem) => stem !== key && stem.length >= 4)
    .flatMap((stem) => [stem, stem.replace(/[bdg]$/, (soft) => HARDENED[soft]!)]);
