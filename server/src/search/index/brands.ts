import { compareNames, nameKey } from '@toptan/contract/text';

export interface Brand {
  id: number;
  key: string;
  /** The spelling that most of its products use. */
  name: string;
  products: number;
  spellings: Map<string, number>;
}

/** The id of the empty brand. */
export const NO_BRAND = 0;

/** The catalogue's brands. Spellings with one `nameKey` are one brand. */
export class Brands {
  /** By id. */
  readonly all: Brand[] = [];
  private readonly byKey = new Map<string, Brand>();
  private readonly bySpelling = new Map<string, Brand>();
  private ranks: Int32Array | undefined;

  constructor() {
    this.intern('');
  }

  named(name: string): Brand | undefined {
    return this.byKey.get(nameKey(name));
  }

  /** By id: a number that is higher the earlier a name comes in the alphabet. */
  precedence(): Int32Array {
    if (this.ranks?.length === this.all.length) return this.ranks;
    const ranks = new Int32Array(this.all.length);
    this.all.toSorted((a, b) => compareNames(b.name, a.name)).forEach(({ id }, rank) => (ranks[id] = rank));
    return (this.ranks = ranks);
  }

  /** Records that one product more or fewer spells its brand so, and returns the brand's id. */
  count(spelling: string, change: 1 | -1): number {
    const brand = this.intern(spelling);
    brand.products += change;
    brand.spellings.set(spelling, (brand.spellings.get(spelling) ?? 0) + change);
    if (change > 0 && spelling === brand.name) return brand.id;
    const [commonest] = [...brand.spellings].reduce((a, b) => ((b[1] - a[1] || compareNames(a[0], b[0])) > 0 ? b : a));
    if (commonest.trim() !== brand.name) {
      brand.name = commonest.trim();
      this.ranks = undefined;
    }
    return brand.id;
  }

  private intern(spelling: string): Brand {
    let brand = this.bySpelling.get(spelling) ?? this.named(spelling);
    if (!brand) {
      brand = { id: this.all.length, key: nameKey(spelling), name: '', products: 0, spellings: new Map() };
      this.all.push(brand);
      this.byKey.set(brand.key, brand);
    }
    this.bySpelling.set(spelling, brand);
    return brand;
  }
}
