import { createHash, randomBytes, randomInt } from 'node:crypto';

/** A bearer secret of 256 bits. Store only its `digestOf`. */
export const newToken = (): string => randomBytes(32).toString('base64url');

export const digestOf = (secret: string): string => createHash('sha256').update(secret).digest('base64url');

/** No 0/O, 1/I/L or U/V to confuse on the phone or on paper. */
const UNAMBIGUOUS = '23456789ABCDEFGHJKMNPQRSTWXYZ';

/** A random code that people read out and type. */
export const newCode = (length: number): string =>
  Array.from({ length }, () => UNAMBIGUOUS[randomInt(UNAMBIGUOUS.length)]).join('');

/** A code as it is stored, from however it was typed: any case, with spaces or dashes. */
export const tidyCode = (typed: string): string => typed.replace(/[^a-z0-9]/gi, '').toUpperCase();
