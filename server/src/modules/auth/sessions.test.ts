import { describe, expect, it } from 'vitest';
import {
  createEmail,
  PASSWORD,
  sendLogin,
  signUpOwner,
  signUpUser,
} from '../../../tests/helpers/accounts.js';
import { getOutcome } from '../../../tests/helpers/problems.js';
import { setUpTestServer } from '../../../tests/helpers/testServer.js';
import { DAY_MS, MINUTE_MS } from '../../time.js';

const server = setUpTestServer();

const sendSignUp = (email: string, password = PASSWORD) =>
  server.createClient().post('/auth/signup').send({ email, password, displayName: 'Mara' });

describe('sign-up and login', () => {
  it('returns the user and no member before a shop exists', async () => {
    const { body } = await sendSignUp('mara@example.com').expect(201);
    expect(body).toMatchObject({
      user: { email: 'mara@example.com', displayName: 'Mara', hasPassword: true },
      member: null,
    });
  });

  it('ignores case and surrounding spaces in an email', async () => {
    await sendSignUp(' Jonas@Example.com').expect(201);
    expect(await getOutcome(sendLogin(server, 'JONAS@example.com\u00a0'))).toBe('200');
  });

  it('creates one account from concurrent sign-ups with one email', async () => {
    const email = createEmail();
    const outcomes = await Promise.all([email, email].map((e) => getOutcome(sendSignUp(e))));
    expect(outcomes.sort()).toEqual(['201', '409 email_taken']);
  });

  it('accepts a password typed with combining accents', async () => {
    const email = createEmail();
    await sendSignUp(email, 'cr\u00e8me br\u00fbl\u00e9e').expect(201);
    expect(await getOutcome(sendLogin(server, email, 'cre\u0300me bru\u0302le\u0301e'))).toBe(
      '200',
    );
  });

  it('answers an incorrect password and an unknown email alike', async () => {
    const user = await signUpUser(server);
    const incorrectPassword = await sendLogin(server, user.email, 'incorrect').expect(401);
    const unknownEmail = await sendLogin(server, createEmail()).expect(401);
    expect(incorrectPassword.body).toEqual(unknownEmail.body);
  });

  it("returns the user's member at login", async () => {
    const owner = await signUpOwner(server);
    const { body } = await sendLogin(server, owner.email);
    expect(body.member).toMatchObject({ id: owner.memberId, shopId: owner.shopId, role: 'owner' });
  });
});

describe('tokens', () => {
  it('expires the access token after 15 minutes', async () => {
    const owner = await signUpOwner(server);
    server.clock.advance(15 * MINUTE_MS);
    expect(await getOutcome(owner.client.get('/members'))).toBe('401 unauthorized');
  });

  it('does not accept a refresh token as an access token', async () => {
    const owner = await signUpOwner(server);
    const request = server.createClient(owner.refreshToken).get('/members');
    expect(await getOutcome(request)).toBe('401 unauthorized');
  });

  it('does not accept a token whose claims were edited', async () => {
    const [owner, otherOwner] = [await signUpOwner(server), await signUpOwner(server)];
    const [header, , signature] = owner.accessToken.split('.');
    const editedToken = [header, otherOwner.accessToken.split('.')[1], signature].join('.');
    const request = server.createClient(editedToken).get('/members');
    expect(await getOutcome(request)).toBe('401 unauthorized');
  });

  it('accepts a refresh token again when the response was lost', async () => {
    const user = await signUpUser(server);
    await user.sendRefresh().expect(200);
    server.clock.advance(3 * DAY_MS);
    await user.refreshTokens();
    expect(await getOutcome(user.sendRefresh())).toBe('200');
  });

  it('revokes the session when a superseded refresh token is presented', async () => {
    const user = await signUpUser(server);
    const { refreshToken } = user;
    await user.refreshTokens();
    await user.refreshTokens();
    await server.createClient().post('/auth/refresh').send({ refreshToken }).expect(401);
    expect(await getOutcome(user.sendRefresh())).toBe('401 invalid_refresh_token');
  });

  it('expires a refresh token after 180 days', async () => {
    const user = await signUpUser(server);
    server.clock.advance(180 * DAY_MS);
    expect(await getOutcome(user.sendRefresh())).toBe('401 invalid_refresh_token');
  });

  it('invalidates both tokens at logout', async () => {
    const owner = await signUpOwner(server);
    await owner.client.post('/auth/logout').send({ refreshToken: owner.refreshToken }).expect(204);
    expect(await getOutcome(owner.client.get('/members'))).toBe('401 unauthorized');
    expect(await getOutcome(owner.sendRefresh())).toBe('401 invalid_refresh_token');
  });
});
