type Numbers = Int32Array | Float32Array | Float64Array | Uint8Array;

/** `array` itself if it has room for `length` numbers, or else a longer copy. */
export function withRoom<Array extends Numbers>(array: Array, length: number): Array {
  if (length <= array.length) return array;
  const longer = new (array.constructor as new (length: number) => Array)(Math.ceil(length * 1.5) + 64);
  longer.set(array);
  return longer;
}

/** A list of integers for each slot, all in one array: slot `s` has `values[starts[s]]` up to `values[ends[s] - 1]`. */
export class IntLists {
  values = new Int32Array(0);
  starts = new Int32Array(0);
  ends = new Int32Array(0);
  /** Only keeps the compiler from dropping the reads of `fetchAhead`. */
  fetched = 0;
  private used = 0;
  private live = 0;

  get(slot: number): Int32Array {
    return this.values.subarray(this.starts[slot] ?? 0, this.ends[slot] ?? 0);
  }

  /** Reads both ends of the first `count` slots' lists. In so short a loop the waits for memory overlap. */
  fetchAhead(slots: Uint32Array, count: number): void {
    const { values, starts, ends } = this;
    let sum = 0;
    for (let place = 0; place < count; place++)
      sum ^= values[starts[slots[place]!]!]! ^ values[ends[slots[place]!]! - 1]!;
    this.fetched = sum;
  }

  set(slot: number, list: number[]): void {
    this.starts = withRoom(this.starts, slot + 1);
    this.ends = withRoom(this.ends, slot + 1);
    const oldLength = this.ends[slot]! - this.starts[slot]!;
    if (list.length > oldLength) {
      if (this.used + list.length > this.values.length) this.makeRoom(list.length);
      this.starts[slot] = this.used;
      this.used += list.length;
    }
    this.live += list.length - oldLength;
    this.values.set(list, this.starts[slot]);
    this.ends[slot] = this.starts[slot]! + list.length;
  }

  /** Closes the gaps that edits have left, once they outweigh the lists. */
  private makeRoom(extra: number): void {
    if (this.used > 2 * this.live) {
      const old = this.values.slice();
      this.used = 0;
      this.starts.forEach((start, slot) => {
        this.values.set(old.subarray(start, this.ends[slot]), this.used);
        this.starts[slot] = this.used;
        this.ends[slot] = this.used += this.ends[slot]! - start;
      });
    }
    this.values = withRoom(this.values, this.used + extra);
  }
}
