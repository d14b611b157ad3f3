import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in whether they send ş as one character or as s and a mark, so passwords are normalised.

/** Argon2id with the library's defaults: 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize());

/** Takes as long without a stored hash as with one. */
export async function passwordMatches(storedHash: string | undefined, password: string): Promise<boolean> {
  if (storedHash) return verify(storedHash, password.normalize());
  await hashPassword(password);
  return false;
}
