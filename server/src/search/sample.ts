import type { SearchIndex } from './index/search-index';
import { scratchSlots } from './scratch';

/** Multiplying by this spreads any run of ids evenly. */
const GOLDEN_RATIO_BITS = 0x9e3779b1 | 0;

/** About `size` of the slots. Product ids choose them, so that every server takes the same ones. */
export function sampleOf({ columns: { productIds } }: SearchIndex, slots: Uint32Array, size: number): Uint32Array {
  if (slots.length <= size) return slots;
  const sample = scratchSlots(slots.length);
  const limit = ((2 ** 31 * size) / slots.length) | 0;
  let taken = 0;
  for (let place = 0; place < slots.length; place++) {
    const slot = slots[place]!;
    if (Math.imul(productIds[slot]!, GOLDEN_RATIO_BITS) >>> 1 < limit) sample[taken++] = slot;
  }
  return sample.subarray(0, taken);
}
