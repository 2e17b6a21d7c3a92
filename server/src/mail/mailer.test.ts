import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from './mailer.js';

/** Accepts every SMTP command, and records the lines that it receives. */
async function startFakeSmtpServer() {
  const lines: string[] = [];
  const smtpServer = createServer((socket) => {
    let isInMessage = false;
    socket.write('220 ready\r\n');
    createInterface({ input: socket }).on('line', (line) => {
      lines.push(line);
      if (isInMessage && line !== '.') return;
      isInMessage = line === 'DATA';
      socket.write(isInMessage ? '354 continue\r\n' : '250 ok\r\n');
    });
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtpServer.close());
  return { lines, url: `smtp://127.0.0.1:${(smtpServer.address() as AddressInfo).port}` };
}

it('delivers a message to the server in the SMTP URL', async () => {
  const { lines, url } = await startFakeSmtpServer();
  const mailer = createSmtpMailer(url, 'Relot <relot@example.com>');
  await mailer.sendMail({ to: 'mara@example.com', subject: 'Your Relot code', text: '12345678' });
  expect(lines).toEqual(
    expect.arrayContaining([
      'MAIL FROM:<relot@example.com>',
      'RCPT TO:<mara@example.com>',
      'Subject: Your Relot code',
      '12345678',
    ]),
  );
});
