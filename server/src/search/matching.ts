import { RoaringBitmap32 } from 'roaring-wasm';
import type { Field } from './index/field';
import type { SearchIndex } from './index/search-index';
import type { ExpandedQuery, ExpandedTerm } from './query/expand';
import { phraseEnd, type Reading } from './query/reading';
import { slotsIn } from './scratch';

// The bitmaps made here live in WebAssembly memory: call these functions inside `withScratch`.

/** How far a search looks beyond the finished words of titles and brands. */
export interface Reach {
  details: boolean;
  unfinishedWords: boolean;
  /** Unfinished numbers, and unfinished words in the details. */
  everything: boolean;
}

const STRICT: Reach = { details: false, unfinishedWords: false, everything: false };
const USUAL: Reach = { details: true, unfinishedWords: true, everything: false };
export const WIDEST: Reach = { ...USUAL, everything: true };

/**
 * Each is tried in turn, and then the widest, until one finds something. Loose matches can sink in a ranked list,
 * but not in a sorted one.
 */
export const REACHES = {
  ranked: [USUAL],
  sorted: [STRICT, { ...STRICT, details: true }, { ...STRICT, unfinishedWords: true }],
};

/** Past this many steps of a phrase, reading the remaining titles is quicker than narrowing them further. */
const NARROWING_STEPS = 8;

type Slots = RoaringBitmap32;

/** Where a reading's words must stand. `scattered` asks only the bitmaps, and lets through more than match. */
type Placing = 'scattered' | 'together' | 'opening';

/** The products, among `within`, whose field has the reading. */
function matchReading(field: Field, { steps }: Reading, within: Slots | undefined, placing: Placing): Slots {
  let candidates = within;
  for (const step of steps.slice(0, NARROWING_STEPS)) {
    if (step.need !== 'required' || candidates?.isEmpty) continue;
    candidates = step.prefix ? field.havingPrefix(step.prefix, candidates) : field.having(step.words, candidates);
  }
  if (candidates!.isEmpty) return new RoaringBitmap32();
  if (placing === 'scattered' || (steps.length === 1 && placing === 'together')) return candidates!;
  const { values, starts, ends } = field.tokens;
  const hasPhrase = (slot: number): boolean => {
    const end = placing === 'opening' ? starts[slot]! + 1 : ends[slot]!;
    for (let at = starts[slot]!; at < end; at++) {
      if (phraseEnd(steps, values, at) > 0) return true;
    }
    return false;
  };
  return new RoaringBitmap32(slotsIn(candidates!).filter(hasPhrase));
}

/** The products, among `within`, whose field has any of the readings. */
function matchAny(field: Field, readings: Reading[], within: Slots | undefined, placing: Placing): Slots {
  const words: number[] = [];
  const others: Reading[] = [];
  for (const reading of readings) {
    const first = reading.steps[0]!;
    if (reading.steps.length > 1 || first.prefix) others.push(reading);
    else words.push(...first.words);
  }
  const found = field.having(words, within);
  for (const reading of others) found.orInPlace(matchReading(field, reading, within, placing));
  return found;
}

export function matchTerm(
  index: SearchIndex,
  term: ExpandedTerm,
  reach: Reach,
  within?: Slots,
  placing: Placing = 'together',
): Slots {
  const sure = reach.everything ? term.readings : term.readings.filter(({ departure }) => departure !== 'unfinished');
  const inNames = reach.unfinishedWords && !term.hasNumber ? term.readings : sure;
  const found = matchAny(index.names, inNames, within, placing);
  return reach.details ? found.orInPlace(matchAny(index.details, sure, within, placing)) : found;
}

/** The products that satisfy all the terms; undefined, meaning every product, if none is required. */
export function matchTerms(index: SearchIndex, terms: ExpandedTerm[], reach: Reach): Slots | undefined {
  const distinct = new Map<string, ExpandedTerm>();
  for (const term of terms) {
    if (term.optional) continue;
    if (term.readings.length === 0) return new RoaringBitmap32();
    const key = term.tokens.map((token) => token.key).join(' ');
    if (!distinct.has(key)) distinct.set(key, term);
  }
  let found: Slots | undefined;
  const narrow = (some: ExpandedTerm[], placing: Placing): void => {
    for (const term of some) if (!found?.isEmpty) found = matchTerm(index, term, reach, found, placing);
  };
  // Checking the order of a number's parts means reading titles, so that comes when the fewest are left.
  const required = [...distinct.values()];
  const numbers = required.filter((term) => term.hasNumber);
  narrow(
    required.filter((term) => !term.hasNumber),
    'together',
  );
  if (numbers.length > 1) narrow(numbers, 'scattered');
  narrow(numbers, 'together');
  return found;
}

/** A query of signs alone, such as `*`, finds the titles that have those signs. */
function matchSigns(index: SearchIndex, signs: string): Uint32Array {
  const all = index.visible.slots;
  return signs === '' ? all : all.filter((slot) => index.tiles[slot]!.title.includes(signs));
}

/** What the first of the reaches that finds anything finds, or else the widest. */
function matchClosest(index: SearchIndex, terms: ExpandedTerm[], [first, ...later]: Reach[]): [Slots, Reach] {
  const closest = matchTerms(index, terms, first!)!;
  if (!closest.isEmpty) return [closest, first!];
  const widest = matchTerms(index, terms, WIDEST)!;
  for (const reach of widest.isEmpty ? [] : later) {
    const found = matchTerms(index, terms, reach)!;
    if (!found.isEmpty) return [found, reach];
  }
  return [widest, WIDEST];
}

/** The slots of the products that a query finds, in rising order. */
export function matchQuery(index: SearchIndex, query: ExpandedQuery, reaches: Reach[]): Uint32Array {
  if (query.terms.length === 0) return matchSigns(index, query.text.trim());
  const [found, reach] = matchClosest(index, query.terms, reaches);
  for (const opening of reach.unfinishedWords ? query.openings : []) {
    found.orInPlace(matchReading(index.names, opening, undefined, 'opening'));
  }
  return slotsIn(found);
}
