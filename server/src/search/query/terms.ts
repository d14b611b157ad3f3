import { fold } from '@toptan/contract/text';
import { isGlue, isNumber, spellingOf, TIMES, tokenize, type Token } from '../text/tokens';
import { unitNamed } from '../text/units';

export interface TypedToken extends Token {
  spelling: string;
  key: string;
}

/** One thing a query asks for: a word, or a number with what is bound to it, such as `M8` or `3,5 x 25 mm`. */
export interface Term {
  tokens: TypedToken[];
  hasNumber: boolean;
  /** Whether the buyer may still be typing it. */
  unfinished: boolean;
}

/** Longer letters beside a number are a word with a missing space, not part of a model number. */
const MAX_CODE_LETTERS = 5;

export const typedTokens = (text: string): TypedToken[] =>
  tokenize(text).map(({ text, at, gap }) => {
    const spelling = spellingOf(text);
    return { text, at, gap, spelling, key: fold(spelling) };
  });

const fitsCode = ({ key }: TypedToken): boolean => isNumber(key) || key.length <= MAX_CODE_LETTERS;

function continues(term: Term, token: TypedToken, next: TypedToken | undefined): boolean {
  const last = term.tokens.at(-1)!;
  const beforeNumber = next !== undefined && isNumber(next.key);
  if (isNumber(last.key) && unitNamed(token.key)) return token.gap === '' || !(beforeNumber && next.gap === '');
  if (term.hasNumber && token.key === TIMES && beforeNumber) return true;
  if (term.hasNumber && last.key === TIMES && isNumber(token.key)) return true;
  const hasNumber = isNumber(last.key) || isNumber(token.key) || (term.hasNumber && token.gap === '');
  return hasNumber && isGlue(token.gap) && fitsCode(last) && fitsCode(token);
}

export function termsOf(text: string): Term[] {
  const terms: Term[] = [];
  typedTokens(text).forEach((token, place, tokens) => {
    const open = terms.at(-1);
    if (open && continues(open, token, tokens[place + 1])) open.tokens.push(token);
    else terms.push({ tokens: [token], hasNumber: false, unfinished: false });
    terms.at(-1)!.hasNumber ||= isNumber(token.key);
  });
  const last = terms.at(-1);
  if (last) last.unfinished = !/\s/.test(text.slice(spanOf(last).end));
  return terms;
}

export function spanOf({ tokens }: Term): { start: number; end: number } {
  const last = tokens.at(-1)!;
  return { start: tokens[0]!.at, end: last.at + last.text.length };
}

/** The query with other text in a term's place. */
export function withTermReplaced(text: string, term: Term, replacement: string): string {
  const { start, end } = spanOf(term);
  return text.slice(0, start) + replacement + text.slice(end);
}
