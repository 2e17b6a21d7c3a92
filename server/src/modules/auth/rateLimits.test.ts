import supertest from 'supertest';
import { afterEach, expect, it } from 'vitest';
import { createEmail, PASSWORD, sendLogin, signUpUser } from '../../../tests/helpers/accounts.js';
import { getOutcome } from '../../../tests/helpers/problems.js';
import { setUpTestServer } from '../../../tests/helpers/testServer.js';
import { createApp } from '../../app.js';
import { rateLimits } from '../../db/schema/index.js';
import { MINUTE_MS } from '../../time.js';

const server = setUpTestServer({ rateLimitFactor: 1, trustedProxies: ['127.0.0.1'] });
afterEach(() => server.db.delete(rateLimits));

async function repeatRequest(count: number, send: () => PromiseLike<unknown>) {
  for (let index = 0; index < count; index++) await send();
}

async function signUpLockedOutUser() {
  const user = await signUpUser(server);
  await repeatRequest(10, () => sendLogin(server, user.email, 'incorrect').expect(401));
  return user;
}

it('refuses a login after 10 failures, however the email is spelled', async () => {
  const { email } = await signUpLockedOutUser();
  const { body, headers } = await sendLogin(server, ` ${email.toUpperCase()}`).expect(429);
  expect(body.code).toBe('rate_limited');
  expect(Number(headers['retry-after'])).toBeGreaterThan(0);
});

it('shares the count between application instances', async () => {
  const { email } = await signUpLockedOutUser();
  const otherInstance = supertest(createApp(server.context));
  const request = otherInstance.post('/auth/login').send({ email, password: PASSWORD });
  expect(await getOutcome(request)).toBe('429 rate_limited');
});

it('lets a colleague at the same address log in', async () => {
  await signUpLockedOutUser();
  const colleague = await signUpUser(server);
  expect(await getOutcome(sendLogin(server, colleague.email))).toBe('200');
});

it('lets the user log in from another address', async () => {
  const { email } = await signUpLockedOutUser();
  const request = sendLogin(server, email).set('X-Forwarded-For', '192.0.2.7');
  expect(await getOutcome(request)).toBe('200');
});

it('lifts the limit after 15 minutes', async () => {
  const { email } = await signUpLockedOutUser();
  server.clock.advance(15 * MINUTE_MS);
  expect(await getOutcome(sendLogin(server, email))).toBe('200');
});

it('does not count successful logins', async () => {
  const { email } = await signUpUser(server);
  await repeatRequest(11, () => sendLogin(server, email));
  expect(await getOutcome(sendLogin(server, email))).toBe('200');
});

it('limits sign-ups to 50 per address', async () => {
  await repeatRequest(50, () => server.createClient().post('/auth/signup').send({}).expect(422));
  expect(await getOutcome(server.createClient().post('/auth/signup'))).toBe('429 rate_limited');
});

it('limits reset emails to 5 per account', async () => {
  const email = createEmail();
  const sendForgot = () => server.createClient().post('/auth/password/forgot').send({ email });
  await repeatRequest(5, () => sendForgot().expect(204));
  expect(await getOutcome(sendForgot())).toBe('429 rate_limited');
});

it('limits incorrect invite codes to 10 per account', async () => {
  const user = await signUpUser(server);
  const sendCode = () => user.client.post('/invites/accept').send({ code: 'AAAAAAAAAA' });
  await repeatRequest(10, () => sendCode().expect(422));
  expect(await getOutcome(sendCode())).toBe('429 rate_limited');
});
