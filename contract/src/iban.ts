import { z } from 'zod';

/** ISO 13616: with the first four characters moved to the end and T, R as 29, 27, the number leaves 1 modulo 97. */
const checkDigitsHold = (text: string): boolean => BigInt(`${text.slice(4)}2927${text.slice(2, 4)}`) % 97n === 1n;

/** A Turkish IBAN, typed in any case and with or without spaces. */
export const iban = z
  .string()
  .max(60)
  .overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase())
  .regex(/^TR\d{24}$/, { error: 'Not a Turkish IBAN: TR and 24 digits', abort: true })
  .refine(checkDigitsHold, "The IBAN's check digits don't match: look for a typing mistake");

/** In fours, as banks print it. */
export const formatIban = (text: string): string => text.replace(/.{4}(?!$)/g, '$& ');
