import type { Kurus } from './money';

// BigInt, because the product of two large amounts is past what a double holds exactly.

export const sumOf = <Item>(items: readonly Item[], amountOf: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + amountOf(item), 0);

/** 100% in hundredths of a percent. */
export const WHOLE = 10_000;

/** A share given in hundredths of a percent, with half a kuruş rounded up. */
export const percentOf = (amount: Kurus, hundredths: number): Kurus =>
  Number((BigInt(amount) * BigInt(hundredths) + BigInt(WHOLE / 2)) / BigInt(WHOLE));

/** Splits `amount` in proportion to `weights` by largest remainder. Among equals, the earlier gets the spare kuruş. */
export function spread(amount: Kurus, weights: readonly number[]): Kurus[] {
  const whole = BigInt(sumOf(weights, Number));
  if (whole === 0n) return weights.map(() => 0);
  const parts = weights.map((weight) => {
    const exact = BigInt(amount) * BigInt(weight);
    return { share: Number(exact / whole), remainder: Number(exact % whole) };
  });
  const spare = amount - sumOf(parts, (part) => part.share);
  for (const part of [...parts].sort((a, b) => b.remainder - a.remainder).slice(0, spare)) part.share += 1;
  return parts.map((part) => part.share);
}
