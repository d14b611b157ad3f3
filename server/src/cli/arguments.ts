import { readLira, type Kurus } from '@toptan/contract/money';
import { InvalidArgumentError } from 'commander';

export function liraArgument(typed: string): Kurus {
  const reading = readLira(typed);
  if (reading.kind === 'amount') return reading.kurus;
  throw new InvalidArgumentError(
    reading.kind === 'ambiguous'
      ? 'It can be read two ways. Leave out the thousands mark, or add the kuruş: 1250 or 1.250,00.'
      : 'Give an amount in lira, such as 149,90.',
  );
}

export function wholeNumberArgument(typed: string): number {
  if (!/^\d{1,9}$/.test(typed)) throw new InvalidArgumentError('Give a whole number.');
  return Number(typed);
}
