import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** Without the characters that are misread for one another. */
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password);

/** Takes as long for an unknown account as for a known one, so that timing does not tell them apart. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password);
  await hash(password);
  return false;
}

/** About 79 bits, in four groups that are easy to type on a phone. */
export function generatePassword(): string {
  const group = () => Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return Array.from({ length: 4 }, group).join('-');
}
