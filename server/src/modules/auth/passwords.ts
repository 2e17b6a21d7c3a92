import { hash, verify } from '@node-rs/argon2';

// Keyboards encode an accented letter either precomposed or with a combining mark.
const NORMALIZATION_FORM = 'NFKC';

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(NORMALIZATION_FORM));
}

export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  return passwordHash !== null && verify(passwordHash, password.normalize(NORMALIZATION_FORM));
}
