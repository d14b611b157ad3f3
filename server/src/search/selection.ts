import quickselect from 'quickselect';
import type { SearchIndex } from './index/search-index';

/** Multiplying by this spreads any run of ids evenly. */
const GOLDEN_RATIO_BITS = 0x9e3779b1;

/** An order of places 0 to n - 1: the lowest key comes first. */
export interface Order {
  keys: Float64Array;
  /** Works out a costly key. `keys` then holds only floors, and most places never need more than that. */
  exactKey?: (place: number) => number;
  /** Orders places with equal keys, so that pages never overlap. */
  tieBreak: (a: number, b: number) => number;
}

/** The places that would stand from rank `from` up to rank `to` if all were sorted, without sorting them all. */
export function placesRanked({ keys, exactKey, tieBreak }: Order, from: number, to: number): number[] {
  if (from >= keys.length) return [];
  const compare = (a: number, b: number): number => keys[a]! - keys[b]! || tieBreak(a, b);
  const kept: number[] = [];
  let bar = 0;
  let barKey = Infinity;
  const keepBest = (): void => {
    quickselect(kept, to - 1, 0, kept.length - 1, compare);
    kept.length = to;
    bar = kept[to - 1]!;
    barKey = keys[bar]!;
  };
  // From the end, where the newest products are: they win ties, so the bar is soon high.
  for (let place = keys.length - 1; place >= 0; place--) {
    if (keys[place]! > barKey) continue;
    const key = exactKey ? (keys[place] = exactKey(place)) : keys[place]!;
    if (key > barKey || (key === barKey && tieBreak(place, bar) > 0)) continue;
    if (kept.push(place) >= 2 * to + 16) keepBest();
  }
  if (kept.length > to) keepBest();
  if (from > 0) quickselect(kept, from, 0, kept.length - 1, compare);
  return kept.slice(from).sort(compare);
}

/** About `size` of the slots. Product ids choose them, so that every server takes the same ones. */
export function sampleOf({ columns: { productIds } }: SearchIndex, slots: Uint32Array, size: number): Uint32Array {
  if (slots.length <= size) return slots;
  const sample: number[] = [];
  const limit = Math.floor((2 ** 31 * size) / slots.length);
  for (let place = 0; place < slots.length; place++) {
    if (Math.imul(productIds[slots[place]!]!, GOLDEN_RATIO_BITS) >>> 1 < limit) sample.push(slots[place]!);
  }
  return Uint32Array.from(sample);
}
