import { createReadStream, createWriteStream } from 'node:fs';
import { PassThrough, Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { ReadableStream as NodeReadableStream } from 'node:stream/web';
import { Decrypter, Encrypter } from 'age-encryption';

function toWebStream(content: AsyncIterable<Uint8Array>): ReadableStream<Uint8Array> {
  return NodeReadableStream.from(content) as ReadableStream<Uint8Array>;
}

function toNodeStream(content: ReadableStream<Uint8Array>): Readable {
  return Readable.fromWeb(content as NodeReadableStream<Uint8Array>);
}

export async function writeEncryptedFile(
  filePath: string,
  content: AsyncIterable<Uint8Array>,
  recipient: string,
): Promise<void> {
  const encrypter = new Encrypter();
  encrypter.addRecipient(recipient);
  await pipeline(
    content,
    // Consumes `content` from the start: Node discards the unread output of a process that exits.
    new PassThrough(),
    async function* (plaintext: AsyncIterable<Uint8Array>) {
      yield* toNodeStream(await encrypter.encrypt(toWebStream(plaintext)));
    },
    createWriteStream(filePath, { mode: 0o600, flush: true }),
  );
}

/** Rejects when `identity` does not fit. The stream errors when the file is damaged. */
export async function openEncryptedFile(filePath: string, identity: string): Promise<Readable> {
  const decrypter = new Decrypter();
  decrypter.addIdentity(identity);
  const ciphertext = toWebStream(createReadStream(filePath));
  return toNodeStream(await decrypter.decrypt(ciphertext));
}

export async function verifyEncryptedFile(filePath: string, identity: string): Promise<void> {
  await openEncryptedFile(filePath, identity)
    .then((plaintext) => finished(plaintext.resume()))
    .catch((cause: Error) => {
      throw new Error(`${filePath} cannot be decrypted: ${cause.message}`, { cause });
    });
}
