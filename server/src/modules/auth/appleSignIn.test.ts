import { createHash, randomUUID } from 'node:crypto';
import {
  createLocalJWKSet,
  errors,
  exportJWK,
  generateKeyPair,
  SignJWT,
  type JWTPayload,
} from 'jose';
import { expect, it, vi } from 'vitest';
import { PASSWORD, requestResetCode, signUpUser } from '../../../tests/helpers/accounts.js';
import { getOutcome } from '../../../tests/helpers/problems.js';
import { setUpTestServer } from '../../../tests/helpers/testServer.js';

const NONCE = 'raw-nonce';
const appleKeys = await generateKeyPair('RS256');
const appleKeySet = vi.fn(createLocalJWKSet({ keys: [await exportJWK(appleKeys.publicKey)] }));
const server = setUpTestServer({ appleKeySet });

async function sendAppleSignIn(
  claims: JWTPayload,
  { displayName, privateKey }: { displayName?: string; privateKey?: CryptoKey } = {},
) {
  const identityToken = await new SignJWT({
    iss: 'https://appleid.apple.com',
    aud: 'app.relot.test',
    sub: randomUUID(),
    exp: Math.floor(Date.now() / 1000) + 600,
    nonce: createHash('sha256').update(NONCE).digest('hex'),
    email_verified: 'true',
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(privateKey ?? appleKeys.privateKey);
  const body = { identityToken, nonce: NONCE, displayName };
  return server.createClient().post('/auth/apple').send(body);
}

it('keeps the name that Apple sent with the first sign-in only', async () => {
  const claims = { sub: 'returning', email: 'x7@privaterelay.appleid.com' };
  const first = await sendAppleSignIn(claims, { displayName: 'Mara Lind' });
  const second = await sendAppleSignIn(claims);
  expect(second.body.user).toEqual({
    id: first.body.user.id,
    email: 'x7@privaterelay.appleid.com',
    displayName: 'Mara Lind',
    hasPassword: false,
  });
});

it('creates an account without a name or an email', async () => {
  const { body } = await sendAppleSignIn({});
  expect(body.user).toMatchObject({ email: null, displayName: 'Apple user' });
});

it.each([
  ['another issuer', { iss: 'https://example.com' }],
  ['another audience', { aud: 'com.example.other' }],
  ['a past expiry', { exp: 1 }],
  ['no expiry', { exp: undefined }],
  ['another nonce', { nonce: 'other' }],
  ['no nonce', { nonce: undefined }],
])('refuses a token with %s', async (_description, claims) => {
  expect(await getOutcome(sendAppleSignIn(claims))).toBe('401 invalid_identity_token');
});

it('refuses a token signed with another key', async () => {
  const { privateKey } = await generateKeyPair('RS256');
  expect(await getOutcome(sendAppleSignIn({}, { privateKey }))).toBe('401 invalid_identity_token');
});

it("reports an outage when Apple's keys cannot be downloaded", async () => {
  appleKeySet.mockRejectedValueOnce(new errors.JWKSTimeout());
  expect(await getOutcome(sendAppleSignIn({}))).toBe('503 service_unavailable');
});

it('does not link to a password account whose email is unverified', async () => {
  const { email } = await signUpUser(server);
  expect(await getOutcome(sendAppleSignIn({ email }))).toBe('409 email_unverified');
});

async function signUpVerifiedUser() {
  const user = await signUpUser(server);
  const code = await requestResetCode(server, user.email);
  const reset = { email: user.email, code, password: PASSWORD };
  await user.client.post('/auth/password/reset').send(reset).expect(200);
  return user;
}

it('links to a password account whose email a reset has verified', async () => {
  const { email, userId } = await signUpVerifiedUser();
  const { body } = await sendAppleSignIn({ email });
  expect(body.user.id).toBe(userId);
});

it('ignores an email that Apple has not verified', async () => {
  const { email } = await signUpVerifiedUser();
  const { body } = await sendAppleSignIn({ email, email_verified: 'false' });
  expect(body.user).toMatchObject({ email: null, hasPassword: false });
});
