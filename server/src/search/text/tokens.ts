/** A run of letters, or a number. Everything else only separates them. */
export interface Token {
  text: string;
  /** Where it begins in the whole text. */
  at: number;
  /** What stands between it and the token before. */
  gap: string;
}

// Cutting a text short changes its last token only, which is why a product stays found while its title is typed.
// The exception is a mixed fraction, and `openingReadings` makes up for it.
const TOKEN = new RegExp(
  [
    /(?<=\d ?)(?:[cm]m|m[lt]|gr|kg|lt)(?=x(?!\p{L}))/u, // the mm of 48mmx20
    /\p{L}[\p{L}\p{M}]*/u,
    /(?<![\p{L}*×/.,-])\d(?: \d\/\d+| ?[½¼¾])/u, // 1 1/2
    /\d\/\d+|\d+(?:[.,]\d+)?|\p{N}/u,
    /(?<=[\p{L}\d"'] ?)[*×](?= ?\d)/u, // the times sign of 3,5*25
  ]
    .map((part) => part.source)
    .join('|'),
  'giu',
);

export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  let end = 0;
  for (let match; (match = TOKEN.exec(text)); end = TOKEN.lastIndex) {
    tokens.push({ text: match[0], at: match.index, gap: text.slice(end, match.index) });
  }
  return tokens;
}

export const TIMES = 'x';

/**
 * A token in lower case with its Turkish letters, and a number with a decimal point.
 * A capital I stays as it is: it stands for ı in ISITICI and for i in PHILIPS.
 */
export function spellingOf(token: string): string {
  if (/^[a-z\dçğıöşü]+$/.test(token)) return token;
  return token
    .replace(/(?<=\d)(?=[½¼¾])/, ' ')
    .normalize('NFKC')
    .replace(/[^I]+/g, (letters) => letters.toLowerCase())
    .replaceAll('\u0307', '')
    .replace(/[*×]/, TIMES)
    .replace('⁄', '/')
    .replace(',', '.');
}

export const isNumber = (key: string): boolean => key.charCodeAt(0) <= 57;

/** Whether punctuation ends a phrase here. The hyphen of `Oral-B` doesn't. */
export const endsPhrase = (gap: string): boolean => gap !== ' ' && /[,;:|/&+()[\]{}]|\s[-–]|[-–]\s/.test(gap);

/** Whether two tokens are written as one, like those of `M8`, `GSB-13`, `215/65` and `10'lu`. */
export const isGlue = (gap: string): boolean => gap === '' || (gap !== ' ' && /^[-_./'’`´]$/.test(gap));

/** Turkish small words that a buyer may type and a title may lack. */
export const OPTIONAL_WORDS = new Set(['icin', 've', 'ile']);
