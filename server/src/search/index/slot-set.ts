import { RoaringBitmap32 } from 'roaring-wasm';

/** A set of slots that is listed far more often than it changes. */
export class SlotSet {
  private readonly members = new RoaringBitmap32();
  private listed: Uint32Array | undefined;

  /** In rising order. */
  get slots(): Uint32Array {
    return (this.listed ??= this.members.toUint32Array());
  }

  put(slot: number, isMember: boolean): void {
    if (isMember ? this.members.tryAdd(slot) : this.members.delete(slot)) this.listed = undefined;
  }
}
