import { createHash } from 'node:crypto';
import { digestOf } from '../../tokens';

export type FormFields = Record<string, string>;

const UNSIGNED = ['hash', 'encoding', 'nationalidno'];

/** A name that sorts as the protocol wants by plain comparison: case is ignored, and digits count as numbers. */
const sortKey = (name: string): string => name.toUpperCase().replace(/\d+/g, (digits) => digits.padStart(20, '0'));

/** The protocol's hash, version 3. */
export function signatureOf(fields: FormFields, storeKey: string): string {
  const values = Object.entries(fields)
    .filter(([name]) => !UNSIGNED.includes(name.toLowerCase()))
    .map(([name, value]) => ({ key: sortKey(name), value }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ value }) => value);
  const text = [...values, storeKey].map((value) => value.replace(/[\\|]/g, '\\$&')).join('|');
  return createHash('sha512').update(text).digest('base64');
}

export const isSigned = (fields: FormFields, signature: string | undefined, storeKey: string): boolean =>
  digestOf(signature ?? '') === digestOf(signatureOf(fields, storeKey));
