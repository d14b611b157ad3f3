import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatLira, money, readLira } from '../src/money';

const amounts = fc.integer({ min: 0, max: 2_000_000_000 });

describe('money', () => {
  it('crosses the wire without losing a kuruş', () => {
    fc.assert(fc.property(amounts, (kurus) => money.parse(JSON.parse(JSON.stringify(money.encode(kurus)))) === kurus));
  });

  it('refuses part of a kuruş but not float noise', () => {
    expect(money.safeParse(10.005).success).toBe(false);
    expect(money.parse(0.1 + 0.2)).toBe(30);
  });

  it.each([
    [8000, 'en', '₺80'],
    [125050, 'tr', '₺1.250,50'],
    [125005, 'en', '₺1,250.05'],
    [-3500, 'tr', '−₺35'],
  ])('shows %i kuruş in %s as %s', (kurus, language, shown) => {
    expect(formatLira(kurus, language)).toBe(shown);
  });
});

describe('reading a typed amount', () => {
  it.each([
    ['1.250,50', 125050],
    ['1,250.50', 125050],
    ['1250.5', 125050],
    ['1 250,5', 125050],
    ['7.636,86 ₺', 763686],
    ['TL 12', 1200],
    ['159.11999999999998', 15912],
    ['1.250.000', 125000000],
    ['0,500', 50],
    ['12,', 1200],
  ])('reads %s', (typed, kurus) => {
    expect(readLira(typed)).toEqual({ kind: 'amount', kurus });
  });

  it('does not guess at 1.250', () => {
    expect(readLira('1.250')).toEqual({ kind: 'ambiguous', grouped: 125000, mark: '.' });
  });

  it.each(['', '.', 'abc', '-5', '1.25.0', '1,2,3', '12.3456', '1e3', '$5'])('refuses "%s"', (typed) => {
    expect(readLira(typed)).toEqual({ kind: 'unreadable' });
  });

  it('reads back whatever it shows', () => {
    fc.assert(
      fc.property(amounts, fc.constantFrom('tr', 'en'), (kurus, language) => {
        const reading = readLira(formatLira(kurus, language));
        return (reading.kurus ?? reading.grouped) === kurus;
      }),
    );
  });
});
