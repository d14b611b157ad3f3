/**
 * Keeps the few items with the lowest keys, of any number offered. It is a heap with the worst of them on top,
 * so that a caller can pass over nearly every item with one look at `bar`.
 */
export class Leaders {
  /** An item with a key above this has no chance. */
  bar = Infinity;
  private readonly items: number[] = [];
  private readonly keys: number[] = [];

  /** Between equal keys, the item with the higher number in `tieBreaks` leads, so that pages never overlap. */
  constructor(
    private readonly count: number,
    private readonly tieBreaks: Int32Array,
  ) {}

  offer(item: number, key: number): void {
    const { items, keys } = this;
    if (items.length < this.count) {
      items.push(item);
      if (keys.push(key) < this.count) return;
      this.heapify();
    } else {
      if (!this.isBehind(0, item, key)) return;
      this.sink(0, item, key);
    }
    this.bar = keys[0]!;
  }

  /** The leaders in order, without the first `skipped`. Call it once, at the end. */
  ranked(skipped = 0): number[] {
    const { items, keys } = this;
    if (items.length < this.count) this.heapify();
    const worstFirst: number[] = [];
    while (items.length > skipped) {
      worstFirst.push(items[0]!);
      const item = items.pop()!;
      const key = keys.pop()!;
      if (items.length > 0) this.sink(0, item, key);
    }
    return worstFirst.reverse();
  }

  private isBehind(place: number, item: number, key: number): boolean {
    const own = this.keys[place]!;
    return own > key || (own === key && this.tieBreaks[this.items[place]!]! < this.tieBreaks[item]!);
  }

  private heapify(): void {
    const { items, keys } = this;
    for (let place = (items.length >> 1) - 1; place >= 0; place--) this.sink(place, items[place]!, keys[place]!);
  }

  /** Puts an item at `place`, or below it if worse ones are there. */
  private sink(place: number, item: number, key: number): void {
    const { items, keys } = this;
    for (let child = 2 * place + 1; child < items.length; child = 2 * place + 1) {
      if (child + 1 < items.length && this.isBehind(child + 1, items[child]!, keys[child]!)) child++;
      if (!this.isBehind(child, item, key)) break;
      items[place] = items[child]!;
      keys[place] = keys[child]!;
      place = child;
    }
    items[place] = item;
    keys[place] = key;
  }
}
