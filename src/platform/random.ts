/** Cryptographically secure random values. */
export interface Random {
  createUuid(): string;
  getBytes(byteCount: number): Uint8Array;
}
