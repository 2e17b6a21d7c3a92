import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Mailer } from '../src/mail/mailer.js';

/** Writes each message to a text file. File names sort by time. */
export function createFileMailer(mailDirectory: string): Mailer {
  return {
    async sendMail({ to, subject, text }) {
      await mkdir(mailDirectory, { recursive: true });
      const filePath = join(mailDirectory, `${Date.now()}-${randomUUID()}.txt`);
      await writeFile(filePath, `To: ${to}\nSubject: ${subject}\n\n${text}\n`);
      console.log(`Mail to ${to} written to ${filePath}`);
    },
  };
}
