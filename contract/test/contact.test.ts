import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { address, email, formatPhone, phone, province } from '../src/contact';
import { PROVINCES } from '../src/provinces';
import { compareNames, fold } from '../src/text';

describe('a phone number', () => {
  it.each([
    '05321234567',
    '532 123 45 67',
    '+90 532 123 45 67',
    '+90 (0532) 123 45 67',
    '0 (532) 123-45-67',
    '0090 532 123 4567',
    '905321234567',
    '0532.123.45.67',
    '\u202a+90\u00a0532\u2011123\u201145\u201167\u202c',
  ])('reads %s', (typed) => {
    expect(phone.parse(typed)).toBe('+905321234567');
  });

  it.each(['', '0532 123 45 6', '0532 123 45 678', '+49 151 2345 6789', '0132 123 45 67', '0532 ABC 45 67'])(
    'refuses "%s"',
    (typed) => {
      expect(phone.safeParse(typed).success).toBe(false);
    },
  );

  it('reads back what it shows', () => {
    fc.assert(
      fc.property(fc.integer({ min: 2_000_000_000, max: 5_999_999_999 }), (digits) => {
        expect(phone.parse(formatPhone(`+90${digits}`))).toBe(`+90${digits}`);
      }),
    );
  });
});

describe('a province', () => {
  it('is one of 81, listed in Turkish order', () => {
    expect(new Set(PROVINCES).size).toBe(81);
    expect([...PROVINCES].sort(compareNames)).toEqual(PROVINCES);
  });

  it('is read in any case, with or without Turkish letters', () => {
    for (const name of PROVINCES) {
      for (const typed of [fold(name), name.toUpperCase(), ` ${name.toLocaleUpperCase('tr')} `]) {
        expect(province.parse(typed)).toBe(name);
      }
    }
    expect(province.safeParse('Kadıköy').success).toBe(false);
  });
});

it('trims and lower-cases an e-mail address', () => {
  expect(email.parse(' İnci.ILGAZ@Example.com ')).toBe('inci.ilgaz@example.com');
  expect(email.safeParse('inci@example').success).toBe(false);
});

it('tidies an address alike on the way out and the way in', () => {
  const typed = {
    recipient: ' Ayşe ',
    phone: '0212 555 00 11',
    province: 'izmir',
    district: 'Konak',
    street: '1. Sk.',
  };
  const tidy = { ...typed, recipient: 'Ayşe', phone: '+902125550011', province: 'İzmir' };
  expect(address.parse(typed)).toEqual(tidy);
  expect(z.encode(address, typed)).toEqual(tidy);
});
