import { RoaringArenaAllocator, type RoaringBitmap32 } from 'roaring-wasm';

// A search needs a few arrays as long as its matches, and getting fresh memory for them cost more than filling them.
// Searches never overlap, so all cut theirs from one buffer. Such an array starts with old values in it.
let buffer = new Uint32Array(1 << 18);
let used = 0;
const MAX_KEPT_LENGTH = 1 << 24;

export function scratchSlots(length: number): Uint32Array {
  if (used + length > buffer.length) {
    buffer = new Uint32Array(Math.max(length, Math.min(2 * (used + length), MAX_KEPT_LENGTH)));
    used = 0;
  }
  return buffer.subarray(used, (used += length));
}

/** In rising order. */
export const slotsIn = (bitmap: RoaringBitmap32): Uint32Array => bitmap.toUint32Array(scratchSlots(bitmap.size));

/** Runs one search. Its scratch arrays and the bitmaps that it makes last until it returns. */
export function withScratch<Result>(search: () => Result): Result {
  used = 0;
  return new RoaringArenaAllocator().with(search);
}
