import { RoaringArenaAllocator, RoaringBitmap32 } from 'roaring-wasm';
import { endsPhrase, tokenize } from '../text/tokens';
import { IntLists } from './int-lists';
import { NO_WORD, type Vocabulary, type WordIds } from './vocabulary';

// A stored token is its word's id, shifted to make room for two flags.
/** Punctuation ends a phrase before this token. */
export const AFTER_BREAK = 1;
/** The unit of the number before it, like the M of `8 M` but not the second M of `M8 M10`. */
export const AS_UNIT = 2;
const FLAG_BITS = 2;

const FEW_POSTINGS = 8;

export const wordIdOf = (token: number): number => token >> FLAG_BITS;

/** Some texts of every product, both ways round: the products that have a word, and a product's words in order. */
export class Field {
  readonly tokens = new IntLists();
  private readonly postings: (RoaringBitmap32 | undefined)[] = [];
  /** The products that have a word which begins so, for the prefixes that many words share. Filled on demand. */
  private readonly openings = new Map<string, RoaringBitmap32>();

  constructor(private readonly vocabulary: Vocabulary) {}

  /** The slots, among `within`, of the products that have any of the words. */
  having(words: WordIds, within?: RoaringBitmap32): RoaringBitmap32 {
    const postings: RoaringBitmap32[] = [];
    for (const id of words) if (this.postings[id]) postings.push(this.postings[id]);
    if (within && postings.length === 1) return RoaringBitmap32.and(postings[0]!, within);
    // orMany spreads its result over full-size blocks, which pays only for many postings.
    const slots =
      postings.length > FEW_POSTINGS
        ? RoaringBitmap32.orMany(postings)
        : postings.reduce((union, posting) => union.orInPlace(posting), new RoaringBitmap32());
    if (within) slots.andInPlace(within);
    return slots;
  }

  /** The slots, among `within`, of the products that have a word which begins with `prefix`. */
  havingPrefix(prefix: string, within?: RoaringBitmap32): RoaringBitmap32 {
    let slots = this.openings.get(prefix);
    if (!slots) {
      const words = this.vocabulary.beginningWith(prefix);
      if (words.length <= FEW_POSTINGS) return this.having(words, within);
      slots = this.having(words);
      RoaringArenaAllocator.current?.escape(slots);
      this.openings.set(prefix, slots);
    }
    return within ? RoaringBitmap32.and(slots, within) : slots.clone();
  }

  /** Replaces a product's texts. */
  set(slot: number, texts: string[]): void {
    const old = this.tokens.get(slot);
    const stored: number[] = [];
    for (const text of texts) this.encode(text, stored);
    if (old.length === stored.length && old.every((token, place) => token === stored[place])) return;
    const { uses } = this.vocabulary;
    for (const token of old) {
      if (token === NO_WORD) continue;
      uses[wordIdOf(token)]!--;
      this.postings[wordIdOf(token)]!.delete(slot);
    }
    for (const token of stored) {
      if (token === NO_WORD) continue;
      uses[wordIdOf(token)]!++;
      while (this.postings.length <= wordIdOf(token)) this.postings.push(undefined);
      (this.postings[wordIdOf(token)] ??= new RoaringBitmap32()).add(slot);
    }
    this.tokens.set(slot, stored);
    this.vocabulary.version++;
    if (this.openings.size === 0) return;
    for (const slots of this.openings.values()) slots.dispose();
    this.openings.clear();
  }

  /** Appends a text's tokens to `stored`, and NO_WORD after them. */
  private encode(text: string, stored: number[]): void {
    const tokens = tokenize(text);
    let afterNumber = false;
    tokens.forEach(({ text, gap }, place) => {
      const word = this.vocabulary.intern(text);
      const next = tokens[place + 1];
      const opensCode = gap !== '' && next?.gap === '' && /\p{N}/u.test(next.text);
      const flags = (endsPhrase(gap) ? AFTER_BREAK : 0) | (word.isUnit && afterNumber && !opensCode ? AS_UNIT : 0);
      stored.push((word.id << FLAG_BITS) | flags);
      afterNumber = word.isNumber;
    });
    stored.push(NO_WORD);
  }
}
