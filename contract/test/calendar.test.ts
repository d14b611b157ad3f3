import { expect, it } from 'vitest';
import { dayOf, estimateShipDay, startOfDay } from '../src/calendar';

it.each([
  ['2027-01-08T10:00+03:00', 2, '2027-01-12'],
  ['2027-01-08T10:00+03:00', 0, '2027-01-08'],
  ['2027-01-09T10:00+03:00', 0, '2027-01-11'],
  ['2027-01-09T10:00+03:00', 1, '2027-01-11'],
  ['2027-01-08T21:30Z', 0, '2027-01-11'],
  ['2027-01-04T09:00+03:00', 10, '2027-01-18'],
])('an order at %s with %i dispatch days ships on %s', (at, days, day) => {
  expect(estimateShipDay(Date.parse(at), days)).toBe(day);
});

it('begins a day at midnight in Istanbul', () => {
  expect(dayOf(startOfDay('2027-01-08'))).toBe('2027-01-08');
  expect(dayOf(startOfDay('2027-01-08') - 1)).toBe('2027-01-07');
});
