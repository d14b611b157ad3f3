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
}

export type WordIds = readonly number[];

function addTo(lists: Map<string, number[]>, key: string, id: number): void {
  const list = lists.get(key);
  if (list) list.push(id);
  else lists.set(key, [id]);
}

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

/** Words are filed under their first letters, up to this many. Few words share more. */
const OPENING_LENGTH = 5;
const NONE: WordIds = [];

/** Every word of the catalogue. */
export class Vocabulary {
  /** By id. */
  readonly words: Word[] = [{ id: NO_WORD, spelling: '', key: '', isNumber: false, isUnit: false }];
  /** By id: how often the visible products use a word. One that none uses any more is as good as unknown. */
  readonly uses: number[] = [0];
  /** Counts the changes to products' words and to synonyms, so that what rests on them can tell when it is stale. */
  version = 0;

  private readonly byToken = new Map<string, Word>();
  private readonly byKey = new Map<string, number[]>();
  private readonly byOpening = new Map<string, number[]>();
  private readonly byLength: KeysOfLength[] = [];
  private marks = new Int32Array(0);

  /** The word for a token as it was written, added if it is new. */
  intern(token: string): Word {
    let word = this.byToken.get(token);
    if (word) return word;
    const spelling = spellingOf(token);
    const key = fold(spelling);
    const known = this.byKey.get(key)?.find((id) => this.words[id]!.spelling === spelling);
    word = known === undefined ? this.add(spelling, key) : this.words[known]!;
    this.byToken.set(token, word);
    return word;
  }

  private add(spelling: string, key: string): Word {
    const id = this.words.length;
    const word = { id, spelling, key, isNumber: isNumber(key), isUnit: unitNamed(key) !== undefined };
    this.words.push(word);
    this.uses.push(0);
    if (!word.isNumber && !this.byKey.has(key)) {
      const { keys, letterSets } = this.ofLength(key.length);
      keys.push(key);
      letterSets.push(letterSet(key));
    }
    addTo(this.byKey, key, id);
    for (let end = Math.min(key.length, OPENING_LENGTH); end > 0; end--) addTo(this.byOpening, key.slice(0, end), id);
    return word;
  }

  /** The words in use that have one of the keys. */
  withKeys(keys: string[]): WordIds {
    const found: number[] = [];
    for (const key of keys) for (const id of this.byKey.get(key) ?? NONE) if (this.uses[id]! > 0) found.push(id);
    return found;
  }

  /** Some of these may be used no more. */
  beginningWith(prefix: string): WordIds {
    const ids = this.byOpening.get(prefix.slice(0, OPENING_LENGTH)) ?? NONE;
    return prefix.length <= OPENING_LENGTH ? ids : ids.filter((id) => this.words[id]!.key.startsWith(prefix));
  }

  /** A zero for each word id, in an array that the next call takes back. Searches never overlap. */
  blankMarks(): Int32Array {
    return (this.marks = withRoom(this.marks, this.words.length).fill(0, 0, this.words.length));
  }

  /** The keys with this many letters. Some may be used no more. */
  ofLength(length: number): KeysOfLength {
    return (this.byLength[length] ??= { keys: [], letterSets: [] });
  }

  /** The word with and without its endings. */
  formsOf(key: string): WordIds {
    return this.withKeys(formsOf(key, this.usage));
  }

  usesOf(ids: WordIds): number {
    let sum = 0;
    for (const id of ids) sum += this.uses[id]!;
    return sum;
  }

  readonly usage: Usage = (key) => this.usesOf(this.byKey.get(key) ?? NONE);

  /** The commonest spelling of a key that is in use, as a buyer would type it. */
  commonSpelling(key: string): string {
    const { words, uses } = this;
    const ids = this.withKeys([key]);
    const sure = ids.filter((id) => !words[id]!.spelling.includes('I'));
    const commonest = (sure.length > 0 ? sure : ids).reduce((best, id) => (uses[id]! > uses[best]! ? id : best));
    return words[commonest]!.spelling.replaceAll('I', 'ı');
  }
}
