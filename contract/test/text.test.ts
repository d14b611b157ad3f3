import { expect, it } from 'vitest';
import { compareNames, fold, nameKey } from '../src/text';

it('folds Turkish and foreign capitals alike', () => {
  expect(['Isıtıcı', 'ISITICI', 'İsitici'].map(fold)).toEqual(['isitici', 'isitici', 'isitici']);
  expect(fold('PHILIPS ÇĞÖŞÜ')).toBe('philips cgosu');
});

it('gives spellings of a name one key', () => {
  expect(new Set(['BOSCH', 'Bosch', ' bosch '].map(nameKey)).size).toBe(1);
});

it('sorts by the Turkish alphabet', () => {
  expect(['Demir', 'Çelik', 'Cuma'].sort(compareNames)).toEqual(['Cuma', 'Çelik', 'Demir']);
});
