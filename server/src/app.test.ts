import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createEmail, PASSWORD, signUpOwner } from '../tests/helpers/accounts.js';
import { getOutcome } from '../tests/helpers/problems.js';
import { setUpTestServer } from '../tests/helpers/testServer.js';
import { shops } from './db/schema/index.js';
import { createLogger } from './logger.js';

describe('bad input', () => {
  const server = setUpTestServer();
  const sendSignUp = (body: string | object) =>
    server.createClient().post('/auth/signup').type('json').send(body);
  const validBody = { email: createEmail(), password: PASSWORD, displayName: 'Mara' };

  it('answers with problem details that name each invalid field', async () => {
    const response = await sendSignUp({ email: 'mara', password: 'short', displayName: 7 });
    expect(response.type).toBe('application/problem+json');
    expect(response.body).toMatchObject({
      status: 422,
      code: 'invalid_request',
      errors: [{ field: 'email' }, { field: 'password' }, { field: 'displayName' }],
    });
  });

  it.each([
    ['a NUL character', 'Ma\0ra'],
    ['an unpaired surrogate', 'Ma\ud800ra'],
  ])('names the field that holds %s', async (_description, displayName) => {
    const { body } = await sendSignUp({ ...validBody, displayName });
    expect(body).toMatchObject({ status: 422, errors: [{ field: 'displayName' }] });
  });

  it('names the field that is nested too deeply', async () => {
    const { body } = await sendSignUp(`{"email":${'['.repeat(20_000)}${']'.repeat(20_000)}}`);
    expect(body.detail).toBe('email.0.0.0.0.0.0.0.0.0.0.0: is nested deeper than 12 levels');
  });

  it('names the size limit', async () => {
    const { body } = await sendSignUp({ ...validBody, displayName: 'x'.repeat(70_000) });
    expect(body).toMatchObject({ status: 413, detail: 'body exceeds 65536 bytes' });
  });

  it.each([
    ['{"email":', '400 malformed_request'],
    ['null', '400 malformed_request'],
    ['[]', '422 invalid_request'],
    ['', '422 invalid_request'],
  ])('refuses the body %j', async (body, expectedOutcome) => {
    expect(await getOutcome(sendSignUp(body))).toBe(expectedOutcome);
  });

  it.each([
    ['Content-Encoding', 'gzip', '400 malformed_request'],
    ['Content-Encoding', 'rot13', '415 unsupported_media_type'],
    ['Content-Type', 'application/json; charset=ebcdic', '415 unsupported_media_type'],
    ['Content-Type', 'text/plain', '422 invalid_request'],
  ])('refuses a JSON body sent with %s: %s', async (header, value, expectedOutcome) => {
    const request = sendSignUp(JSON.stringify(validBody)).set(header, value);
    expect(await getOutcome(request)).toBe(expectedOutcome);
  });

  it.each([
    ['/members/7', '422 invalid_request'],
    ['/members/%00', '422 invalid_request'],
    ['/members/%E0', '400 malformed_request'],
    ['/unknown', '404 not_found'],
  ])('refuses the path %s', async (path, expectedOutcome) => {
    const owner = await signUpOwner(server);
    expect(await getOutcome(owner.client.delete(path))).toBe(expectedOutcome);
  });
});

describe('behind a proxy', () => {
  const server = setUpTestServer({ requireHttps: true, trustedProxies: ['127.0.0.1'] });
  const serverWithOtherProxy = setUpTestServer({
    requireHttps: true,
    trustedProxies: ['192.0.2.1'],
  });

  it('serves a request that reached the proxy over HTTPS', async () => {
    const { body } = await server.createClient().get('/config').set('X-Forwarded-Proto', 'https');
    expect(body).toEqual({ supportEmail: 'support@example.com' });
  });

  it('refuses a request that reached the proxy over HTTP', async () => {
    const request = server.createClient().get('/config').set('X-Forwarded-Proto', 'http');
    expect(await getOutcome(request)).toBe('403 https_required');
  });

  it('ignores X-Forwarded-Proto from an undeclared address', async () => {
    const client = serverWithOtherProxy.createClient();
    const request = client.get('/config').set('X-Forwarded-Proto', 'https');
    expect(await getOutcome(request)).toBe('403 https_required');
  });

  it('answers a health probe over HTTP', async () => {
    expect((await server.createClient().get('/health')).body).toEqual({ status: 'ok' });
  });
});

describe('the log', () => {
  const lines: string[] = [];
  const logger = createLogger('debug', { write: (line) => void lines.push(line) });
  const server = setUpTestServer({ logger });

  it('holds requests without their tokens, passwords or query strings', async () => {
    const owner = await signUpOwner(server);
    await owner.client.get('/members?token=query-secret').expect(200);
    await owner.client.post('/auth/login').type('json').send(`{"password":"${PASSWORD}",`);
    await owner.refreshTokens();

    const log = lines.join('');
    expect(log).toContain('"path":"/members"');
    expect(log).not.toMatch(/eyJ|correct horse|query-secret|@example\.com/);
  });

  it('holds a failed query without its parameters or row', async () => {
    const { shopId } = await signUpOwner(server);
    await server.db
      .update(shops)
      .set({ iban: 'DE89370400440532013000', vatRatePct: 101 })
      .where(eq(shops.id, shopId))
      .catch((error: unknown) => logger.error({ err: error }, 'Request failed'));

    expect(lines.at(-1)).toContain('shops_percentages_in_range');
    expect(lines.at(-1)).not.toContain('DE89370400440532013000');
  });
});
