import { fold } from '@toptan/contract/text';
import { formsOf, type Usage } from '../text/endings';
import { isNumber, spellingOf } from '../text/tokens';
import { unitNamed } from '../text/units';
import { withRoom } from './int-lists';

/** One spelling of a word or a number. maşa and masa are two words with one key. */
export interface Word {
  id: number;
  spelling: string;
  /** The folded spelling. */
  key: string;
  isNumber: boolean;
  isUnit: boolean;
  /** How often the visible products use it. A word that none uses any more is as good as unknown. */
  uses: number;
}

function addTo<Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item): void {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

const isUsed = (word: Word): boolean => word.uses > 0;

/** The letters that a key has, as one bit for each. */
export function letterSet(key: string): number {
  let letters = 0;
  for (let at = 0; at < key.length; at++) letters |= 1 << (key.charCodeAt(at) & 31);
  return letters;
}

interface KeysOfLength {
  keys: string[];
  letterSets: number[];
}

/** The id that stands between a title and its brand, so that no phrase runs from one into the other. */
export const NO_WORD = 0;

/** Every word of the catalogue. */
export class Vocabulary {
  /** By id. */
  readonly words: Word[] = [{ id: NO_WORD, spelling: '', key: '', isNumber: false, isUnit: false, uses: 0 }];
  private readonly byToken = new Map<string, Word>();
  private readonly byKey = new Map<string, Word[]>();
  private readonly byOpening = new Map<string, Word[]>();
  private readonly byLength: KeysOfLength[] = [];
  private marks = new Int32Array(0);

  /** The word for a token as it was written, added if it is new. */
  intern(token: string): Word {
    let word = this.byToken.get(token);
    if (word) return word;
    const spelling = spellingOf(token);
    const key = fold(spelling);
    word = this.byKey.get(key)?.find((known) => known.spelling === spelling) ?? this.add(spelling, key);
    this.byToken.set(token, word);
    return word;
  }

  private add(spelling: string, key: string): Word {
    const id = this.words.length;
    const word = { id, spelling, key, isNumber: isNumber(key), isUnit: unitNamed(key) !== undefined, uses: 0 };
    this.words.push(word);
    if (!word.isNumber && !this.byKey.has(key)) {
      const { keys, letterSets } = this.ofLength(key.length);
      keys.push(key);
      letterSets.push(letterSet(key));
    }
    addTo(this.byKey, key, word);
    for (const opening of new Set([key.slice(0, 1), key.slice(0, 2), key.slice(0, 3)]))
      addTo(this.byOpening, opening, word);
    return word;
  }

  withKeys(keys: string[]): Word[] {
    const found: Word[] = [];
    for (const key of keys) for (const word of this.byKey.get(key) ?? []) if (isUsed(word)) found.push(word);
    return found;
  }

  beginningWith(prefix: string): Word[] {
    return this.byOpening.get(prefix.slice(0, 3))?.filter((word) => word.key.startsWith(prefix) && isUsed(word)) ?? [];
  }

  /** A zero for each word id, in an array that the next call takes back. Searches never overlap. */
  blankMarks(): Int32Array {
    return (this.marks = withRoom(this.marks, this.words.length).fill(0));
  }

  /** The keys with this many letters. Some may be used no more. */
  ofLength(length: number): KeysOfLength {
    return (this.byLength[length] ??= { keys: [], letterSets: [] });
  }

  /** The word with and without its endings. */
  formsOf(key: string): Word[] {
    return this.withKeys(formsOf(key, this.usage));
  }

  readonly usage: Usage = (key) => usesOf(this.byKey.get(key) ?? []);
}

export const usesOf = (words: Word[]): number => words.reduce((sum, word) => sum + word.uses, 0);

/** The commonest of some spellings, as a buyer would type it. */
export function commonSpelling(words: Word[]): string {
  const sure = words.filter((word) => !word.spelling.includes('I'));
  const commonest = (sure.length > 0 ? sure : words).reduce((best, word) => (word.uses > best.uses ? word : best));
  return commonest.spelling.toLocaleLowerCase('tr');
}
