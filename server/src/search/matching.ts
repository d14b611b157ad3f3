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

/** Each is tried in turn until one finds something. Loose matches can sink in a ranked list, but not in a sorted one. */
export const REACHES = {
  ranked: [USUAL, WIDEST],
  sorted: [STRICT, { ...STRICT, details: true }, { ...STRICT, unfinishedWords: true }, WIDEST],
};

/** Past this many steps of a phrase, reading the remaining titles is quicker than narrowing them further. */
const NARROWING_STEPS = 8;

type Slots = RoaringBitmap32;

/** The products, among `within`, whose field has the reading anywhere or, with `atStart`, at its start. */
function matchReading(field: Field, { steps }: Reading, within: Slots | undefined, atStart = false): Slots {
  let candidates = within;
  for (const step of steps.slice(0, NARROWING_STEPS)) {
    if (step.need !== 'required' || candidates?.isEmpty) continue;
    candidates = step.prefix ? field.havingPrefix(step.prefix, candidates) : field.having(step.words, candidates);
  }
  if (candidates!.isEmpty) return new RoaringBitmap32();
  if (steps.length === 1 && !atStart) return candidates!;
  const { values, starts, ends } = field.tokens;
  const hasPhrase = (slot: number): boolean => {
    const end = atStart ? starts[slot]! + 1 : ends[slot]!;
    for (let at = starts[slot]!; at < end; at++) {
      if (phraseEnd(steps, values, at) > 0) return true;
    }
    return false;
  };
  return new RoaringBitmap32(slotsIn(candidates!).filter(hasPhrase));
}

/** The products, among `within`, whose field has any of the readings. */
function matchAny(field: Field, readings: Reading[], within: Slots | undefined): Slots {
  const words: number[] = [];
  const phrases: Reading[] = [];
  for (const reading of readings) {
    const first = reading.steps[0]!;
    if (reading.steps.length > 1 || first.prefix) phrases.push(reading);
    else words.push(...first.words);
  }
  const found = field.having(words, within);
  for (const reading of phrases) found.orInPlace(matchReading(field, reading, within));
  return found;
}

export function matchTerm(index: SearchIndex, term: ExpandedTerm, reach: Reach, within?: Slots): Slots {
  const sure = reach.everything ? term.readings : term.readings.filter(({ departure }) => departure !== 'unfinished');
  const found = matchAny(index.names, reach.unfinishedWords && !term.hasNumber ? term.readings : sure, within);
  return reach.details ? found.orInPlace(matchAny(index.details, sure, within)) : found;
}

/** The products that satisfy all the terms; undefined, meaning every product, if none is required. */
export function matchTerms(index: SearchIndex, terms: ExpandedTerm[], reach: Reach): Slots | undefined {
  const required = terms.filter((term) => !term.optional);
  if (required.some((term) => term.readings.length === 0)) return new RoaringBitmap32();
  let found: Slots | undefined;
  const done = new Set<string>();
  // Words go first: they leave fewer products in which to check the order of a number's parts.
  for (const term of required.sort((a, b) => Number(a.hasNumber) - Number(b.hasNumber))) {
    const key = term.tokens.map((token) => token.key).join(' ');
    if (done.has(key)) continue;
    done.add(key);
    found = matchTerm(index, term, reach, found);
    if (found.isEmpty) break;
  }
  return found;
}

/** A query of signs alone, such as `*`, finds the titles that have those signs. */
function matchSigns(index: SearchIndex, signs: string): Uint32Array {
  const all = index.visible.slots;
  return signs === '' ? all : all.filter((slot) => index.tiles[slot]!.title.includes(signs));
}

/** The slots of the products that a query finds, in rising order. */
export function matchQuery(index: SearchIndex, query: ExpandedQuery, reaches: Reach[]): Uint32Array {
  if (query.terms.length === 0) return matchSigns(index, query.text.trim());
  for (const reach of reaches) {
    const found = matchTerms(index, query.terms, reach)!;
    if (found.isEmpty && !reach.everything) continue;
    for (const opening of reach.unfinishedWords ? query.openings : []) {
      found.orInPlace(matchReading(index.names, opening, undefined, true));
    }
    return slotsIn(found);
  }
  return new Uint32Array(0);
}
