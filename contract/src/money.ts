import { z } from 'zod';

/** An amount in kuruş. Always an integer: lira exist only on the wire and on screen. */
export type Kurus = number;

/** ₺100 billion: far above any order, and far below where a double loses a kuruş. */
const MAX_LIRA = 1e11;

/** Float noise such as 159.11999999999998 is within this many kuruş of a whole one. */
const FLOAT_NOISE = 0.01;

export const toKurus = (lira: number): Kurus => Math.round(lira * 100);
export const toLira = (kurus: Kurus): number => kurus / 100;

const isWholeKurus = (lira: number): boolean => Math.abs(lira * 100 - toKurus(lira)) < FLOAT_NOISE;

/** Lira as a JSON number on the wire, kuruş in code. Narrow `amount` to add a rule, such as "above zero". */
export const moneyWithin = (amount: z.ZodType<Kurus, Kurus>): z.ZodCodec<z.ZodNumber, z.ZodType<Kurus, Kurus>> =>
  z.codec(z.number().min(-MAX_LIRA).max(MAX_LIRA).refine(isWholeKurus, 'At most two decimals'), amount, {
    decode: toKurus,
    encode: toLira,
  });

export const money = moneyWithin(z.int());

export type Language = 'tr' | 'en';

/** "₺1.250,50" in Turkish, "₺1,250.50" in English. Whole amounts drop the kuruş. */
export function formatLira(kurus: Kurus, language: Language): string {
  const [group, point] = language === 'tr' ? ['.', ','] : [',', '.'];
  const size = Math.abs(kurus);
  const whole = String(Math.floor(size / 100)).replace(/\B(?=(\d{3})+$)/g, group);
  const fraction = size % 100 === 0 ? '' : point + String(size % 100).padStart(2, '0');
  return `${kurus < 0 ? '−' : ''}₺${whole}${fraction}`;
}

export type LiraReading =
  | { kind: 'amount'; kurus: Kurus }
  /** "1.250" is either 1250 or 1.25. `grouped` is the first reading. */
  | { kind: 'ambiguous'; grouped: Kurus; mark: '.' | ',' }
  | { kind: 'unreadable' };

const CURRENCY = /^(?:₺|TL|TRY)\s*|\s*(?:₺|TL|TRY)\.?$/gi;
const AMBIGUOUS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const UNGROUPED = /^(?<whole>\d*)(?:[.,](?<fraction>\d*))?$/;
const GROUPED = /^(?<whole>[1-9]\d{0,2}(?<mark>[.,\s'’])\d{3}(?:\k<mark>\d{3})*)(?:(?!\k<mark>)[.,](?<fraction>\d*))?$/;

/** Reads an amount as people type it: `1.250,50`, `1,250.50`, `1250.5`, `7.636,86 ₺`. */
export function readLira(typed: string): LiraReading {
  const text = typed.trim().replace(CURRENCY, '');
  const mark = AMBIGUOUS.exec(text)?.[1];
  if (mark === '.' || mark === ',') {
    return { kind: 'ambiguous', grouped: toKurus(Number(text.replace(mark, ''))), mark };
  }
  const parts = (UNGROUPED.exec(text) ?? GROUPED.exec(text))?.groups;
  if (!parts || !/\d/.test(text)) return { kind: 'unreadable' };
  const lira = Number(`0${parts.whole?.replace(/\D/g, '')}.${parts.fraction ?? ''}0`);
  return lira <= MAX_LIRA && isWholeKurus(lira) ? { kind: 'amount', kurus: toKurus(lira) } : { kind: 'unreadable' };
}
