import { z } from 'zod';
import { PROVINCES } from './provinces';
import { nameKey } from './text';
import { typedText } from './wire';

/** A phone keyboard set to Turkish capitalises i as İ, which `toLowerCase` would leave with a stray dot. */
export const email = z
  .string()
  .trim()
  .overwrite((text) => text.replaceAll('İ', 'i').toLowerCase())
  .max(254)
  .regex(z.regexes.email, 'Not an e-mail address');

export const personName = typedText(100).min(1);

const PHONE_PUNCTUATION = /[\s().\-/\p{Pd}\p{Cf}]/gu;
const TURKISH_NUMBER = /^(?:\+90|0090|90)?0?([2-58]\d{9})$/;

/** A Turkish number however it is typed, such as `0 (532) 123-45-67`, becomes `+905321234567`. */
export const phone = z
  .string()
  .max(40)
  .overwrite((text) => text.replace(PHONE_PUNCTUATION, '').replace(TURKISH_NUMBER, '+90$1'))
  .regex(TURKISH_NUMBER, 'Not a Turkish phone number, such as 0532 123 45 67');

/** `+905321234567` as people read it: `0532 123 45 67`. */
export const formatPhone = (number: string): string =>
  number.replace(/^\+90(\d{3})(\d{3})(\d\d)(\d\d)$/, '0$1 $2 $3 $4');

const PROVINCE_BY_KEY = new Map(PROVINCES.map((name) => [nameKey(name), name]));

/** One of the 81 provinces in any case, with or without Turkish letters: `SANLIURFA` becomes `Şanlıurfa`. */
export const province = z
  .string()
  .max(40)
  .overwrite((text) => PROVINCE_BY_KEY.get(nameKey(text)) ?? text)
  .refine((name) => PROVINCES.includes(name), 'Not one of the 81 provinces');

export const address = z.object({
  recipient: personName,
  phone,
  province,
  district: typedText(100).min(1),
  street: typedText(300).min(1),
});
export type Address = z.output<typeof address>;
