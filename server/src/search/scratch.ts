import { RoaringArenaAllocator } from 'roaring-wasm';

// A search needs a few arrays as long as its matches, and getting fresh memory for them cost more than filling them.
// Searches never overlap, so all cut theirs from one buffer. Such an array starts with old values in it.
let buffer = new ArrayBuffer(1 << 20);
let used = 0;
const MAX_KEPT_BYTES = 1 << 26;

function take(bytes: number): [ArrayBuffer, number] {
  const size = Math.ceil(bytes / 8) * 8;
  if (used + size > buffer.byteLength) {
    buffer = new ArrayBuffer(Math.max(size, Math.min(2 * (used + size), MAX_KEPT_BYTES)));
    used = 0;
  }
  used += size;
  return [buffer, used - size];
}

export const scratchSlots = (length: number): Uint32Array => new Uint32Array(...take(4 * length), length);
export const scratchKeys = (length: number): Float64Array => new Float64Array(...take(8 * length), length);

/** Runs one search. Its scratch arrays and the bitmaps that it makes last until it returns. */
export function withScratch<Result>(search: () => Result): Result {
  used = 0;
  return new RoaringArenaAllocator().with(search);
}
