import { describe, expect, it, vi } from 'vitest';
import {
  createEmail,
  PASSWORD,
  requestResetCode,
  sendLogin,
  signInOnNewDevice,
  signUpOwner,
  signUpUser,
} from '../../../tests/helpers/accounts.js';
import { getOutcome } from '../../../tests/helpers/problems.js';
import { setUpTestServer } from '../../../tests/helpers/testServer.js';
import { MINUTE_MS } from '../../time.js';

const server = setUpTestServer();
const NEW_PASSWORD = 'a new passphrase';

const sendForgot = (email: string) =>
  server.createClient().post('/auth/password/forgot').send({ email });
const sendReset = (email: string, code: string) =>
  server.createClient().post('/auth/password/reset').send({ email, code, password: NEW_PASSWORD });

async function signUpWithResetCode() {
  const user = await signUpUser(server);
  return { user, email: user.email, code: await requestResetCode(server, user.email) };
}

describe('password reset', () => {
  it('replaces the password', async () => {
    const { email, code } = await signUpWithResetCode();
    await sendReset(email, code).expect(200);
    expect(await getOutcome(sendLogin(server, email, NEW_PASSWORD))).toBe('200');
    expect(await getOutcome(sendLogin(server, email))).toBe('401 invalid_credentials');
  });

  it('ends the existing sessions', async () => {
    const { user, email, code } = await signUpWithResetCode();
    await sendReset(email, code).expect(200);
    expect(await getOutcome(user.sendRefresh())).toBe('401 invalid_refresh_token');
  });

  it('accepts a code typed with spaces', async () => {
    const { email, code } = await signUpWithResetCode();
    const spacedCode = ` ${code.slice(0, 4)} ${code.slice(4)}`;
    expect(await getOutcome(sendReset(email, spacedCode))).toBe('200');
  });

  it('accepts a code once', async () => {
    const { email, code } = await signUpWithResetCode();
    await sendReset(email, code).expect(200);
    expect(await getOutcome(sendReset(email, code))).toBe('422 invalid_reset_code');
  });

  it('expires a code after 15 minutes', async () => {
    const { email, code } = await signUpWithResetCode();
    server.clock.advance(15 * MINUTE_MS);
    expect(await getOutcome(sendReset(email, code))).toBe('422 invalid_reset_code');
  });

  it('invalidates a code after 5 incorrect attempts', async () => {
    const { email, code } = await signUpWithResetCode();
    await Promise.all(Array.from({ length: 5 }, () => sendReset(email, 'abcdefgh').expect(422)));
    expect(await getOutcome(sendReset(email, code))).toBe('422 invalid_reset_code');
  });

  it("does not accept another user's code", async () => {
    const { code } = await signUpWithResetCode();
    const { email } = await signUpWithResetCode();
    expect(await getOutcome(sendReset(email, code))).toBe('422 invalid_reset_code');
  });

  it('sends nothing to an address without an account', async () => {
    await sendForgot(createEmail()).expect(204);
    expect(server.sentMail).toEqual([]);
  });

  it.each([
    ['de-AT,de;q=0.9', 'Ihr Relot-Code'],
    ['fr', 'Votre code Relot'],
    ['ja', 'Your Relot code'],
  ])('writes the email for Accept-Language %s', async (acceptLanguage, expectedSubject) => {
    const { email } = await signUpUser(server);
    await sendForgot(email).set('Accept-Language', acceptLanguage);
    expect(server.sentMail).toMatchObject([{ to: email, subject: expectedSubject }]);
  });

  it('reports a mail failure', async () => {
    const { email } = await signUpUser(server);
    vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP timeout'));
    expect(await getOutcome(sendForgot(email))).toBe('503 service_unavailable');
  });
});

describe('password change', () => {
  const change = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };

  it('replaces the password', async () => {
    const user = await signUpUser(server);
    await user.client.post('/auth/password/change').send(change).expect(204);
    expect(await getOutcome(sendLogin(server, user.email, NEW_PASSWORD))).toBe('200');
  });

  it('requires the current password', async () => {
    const user = await signUpUser(server);
    const request = user.client
      .post('/auth/password/change')
      .send({ ...change, currentPassword: 'incorrect' });
    expect(await getOutcome(request)).toBe('422 incorrect_password');
  });

  it("ends every session but the caller's", async () => {
    const owner = await signUpOwner(server);
    const otherDevice = await signInOnNewDevice(server, owner);
    await owner.client.post('/auth/password/change').send(change).expect(204);
    expect(await getOutcome(owner.client.get('/members'))).toBe('200');
    expect(await getOutcome(otherDevice.client.get('/members'))).toBe('401 unauthorized');
  });
});
