import { readLira, type Kurus } from '@toptan/contract/money';
import { BadLine, quoted } from '../faults';
import type { Cell } from './sheet';

export type DecimalMark = ',' | '.';

/** The mark before the kuruş, when all the prices that have kuruş agree on it. */
export function decimalMarkOf(prices: (Cell | undefined)[]): DecimalMark | undefined {
  const written = (mark: RegExp): boolean => prices.some((price) => typeof price === 'string' && mark.test(price));
  const [comma, point] = [written(/\d,\d\d?(?!\d)/), written(/\d\.\d\d?(?!\d)/)];
  if (comma === point) return undefined;
  return comma ? ',' : '.';
}

/** A number in hundredths, or undefined if it is no number or is finer than that. */
function readHundredths(name: string, cell: string | number, decimalMark?: DecimalMark): number | undefined {
  // A number with no spelling to be in doubt about gets four decimals, which can't be taken for a thousand.
  const isPlain = typeof cell === 'number' || /^\d([.,]\d+)?E\+\d\d$/i.test(cell);
  const reading = readLira(isPlain ? Number(String(cell).replace(',', '.')).toFixed(4) : cell);
  if (reading.kind !== 'ambiguous') return reading.kind === 'amount' ? reading.kurus : undefined;
  if (decimalMark === undefined) {
    throw new BadLine(
      `the ${name} ${quoted(String(cell))} is ambiguous: ${reading.grouped / 100} or ${reading.grouped / 100_000}? ` +
        'Add --decimal comma if the list writes 1.250,50, or --decimal point if it writes 1,250.50',
    );
  }
  if (reading.mark !== decimalMark) return reading.grouped;
  return reading.grouped % 1000 === 0 ? reading.grouped / 1000 : undefined;
}

export function readPrice(cell: string | number, decimalMark?: DecimalMark): Kurus {
  const kurus = readHundredths('price', typeof cell === 'string' ? cell.replace(/[.,]-/, '') : cell, decimalMark);
  if (kurus) return kurus;
  throw new BadLine(`the price ${quoted(String(cell))} is not an amount in lira above 0 with at most two decimals`);
}

const COUNTED_UNIT = /\s*(adet|ad\.?|pcs|(iş )?günü?|days?)$/i;

export function readCount(name: string, cell: string | number, decimalMark?: DecimalMark): number {
  const hundredths = readHundredths(
    name,
    typeof cell === 'string' ? cell.replace(COUNTED_UNIT, '') : cell,
    decimalMark,
  );
  if (hundredths !== undefined && hundredths % 100 === 0) return hundredths / 100;
  const why =
    decimalMark && String(cell).includes(decimalMark) ? `, as "${decimalMark}" is the list's decimal mark` : '';
  throw new BadLine(`the ${name} ${quoted(String(cell))} is not a whole number of 0 or more${why}`);
}
