export interface Unit {
  /** Folded. */
  names: string[];
  /** Units of one quantity convert by their sizes. */
  quantity: string;
  size: number;
}

const QUANTITIES: Record<string, [names: string, size: number][]> = {
  length: [
    ['mm milimetre milim milimlik', 1],
    ['cm santimetre santim santimlik', 10],
    ['m mt mtr metre metrelik', 1000],
  ],
  volume: [
    ['ml mililitre', 1],
    ['cc', 1],
    ['cl', 10],
    ['l lt ltr litre litrelik', 1000],
  ],
  mass: [
    ['mg miligram', 1],
    ['g gr gram gramlik', 1000],
    ['kg kilo kilogram kiloluk', 1_000_000],
  ],
  power: [
    ['w watt wat vat', 1],
    ['kw kilowatt kilovat', 1000],
  ],
  charge: [
    ['mah', 1],
    ['ah', 1000],
  ],
  count: [
    ['li lu', 1],
    ['adet ad tane', 1],
  ],
  pieces: [['parca prc', 1]],
  voltage: [['v volt', 1]],
  current: [['a amp amper', 1]],
  /** `8'lik dübel` is of size 8, in whatever unit plugs are sold by. */
  size: [['lik luk', 1]],
  inches: [['inc inch', 1]],
};

const UNITS: Unit[] = Object.entries(QUANTITIES).flatMap(([quantity, units]) =>
  units.map(([names, size]) => ({ names: names.split(' '), quantity, size })),
);

const UNIT_BY_NAME = new Map(UNITS.flatMap((unit) => unit.names.map((name) => [name, unit])));

export const UNIT_NAMES = [...UNIT_BY_NAME.keys()];

export const unitNamed = (key: string): Unit | undefined => UNIT_BY_NAME.get(key);

/** `1.850` is 1850 to most Turkish sellers and 1,85 to some. A fraction or `007` has no value, only its spelling. */
function valuesOf(key: string): number[] {
  if (!/^(0|[1-9]\d{0,8})(\.\d{1,4})?$/.test(key)) return [];
  return /^[1-9]\d{0,2}\.\d{3}$/.test(key) ? [Number(key.replace('.', '')), Number(key)] : [Number(key)];
}

function spellingsOf(value: number): string[] {
  const decimals = [0, 1, 2, 3, 4].map((digits) => value.toFixed(digits));
  const grouped = Number.isInteger(value) && value >= 1000 && value < 1e6 ? [(value / 1000).toFixed(3)] : [];
  return [...decimals.filter((text) => Math.abs(Number(text) - value) < 1e-9), ...grouped];
}

/** The ways to write a number: 0.5, 0.50 and 0.500. */
export const numberSpellings = (key: string): string[] => [...new Set([key, ...valuesOf(key).flatMap(spellingsOf)])];

/** The same amount in the other units of its quantity: 500 ml is 0.5 L. */
export const conversions = (key: string, from: Unit): { numbers: string[]; unit: Unit }[] =>
  UNITS.filter((unit) => unit.quantity === from.quantity && unit !== from).map((unit) => ({
    numbers: valuesOf(key).flatMap((value) => spellingsOf(Number(((value * from.size) / unit.size).toPrecision(12)))),
    unit,
  }));
