import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { stringify } from 'node:querystring';
import fc from 'fast-check';
import type { Response } from 'supertest';
import { expect, it } from 'vitest';
import { signUpOwner, signUpStaff, signUpUser, type TestUser } from './helpers/accounts.js';
import {
  addInvalidValues,
  createValidArbitrary,
  serializeJson,
  type ArbitraryContext,
  type JsonSchema,
} from './helpers/schemaArbitraries.js';
import { createJpeg, seedShop } from './helpers/shopData.js';
import { pullPage, type TestResult } from './helpers/sync.js';
import { setUpTestServer } from './helpers/testServer.js';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

interface Operation {
  parameters?: { name: string; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

const SEED = Number(process.env.REQUEST_SEED ?? 1);
const REQUEST_COUNT = Number(process.env.REQUEST_COUNT ?? 24);

const openApi = JSON.parse(readFileSync(new URL('../openapi.json', import.meta.url), 'utf8')) as {
  paths: Record<string, Record<Method, Operation>>;
  components: { schemas: Record<string, JsonSchema> };
};
const components = openApi.components.schemas;
const server = setUpTestServer();
const jpeg = await createJpeg();

async function createShop() {
  const owner = await signUpOwner(server);
  await seedShop(owner);
  const { rows } = await pullPage(owner);
  const listIds = (propertyName: string) => {
    const key = propertyName.replace(/Ids?$/, 's').replace(/ys$/, 'ies');
    return (rows[key] ?? []).map(({ id }) => id).sort();
  };
  return { owner, context: { components, listIds } };
}

/** Hashes every table. A refused request may only count towards a rate limit and renew versions. */
async function createDatabaseHasher() {
  const pool = server.db.$client;
  const { rows: tables } = await pool.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_limits'",
  );
  const selections = tables.map(
    ({
      tablename,
    }) => `(select sum(hashtext((to_jsonb(row) - '{version,last_version}'::text[])::text))
      from ${tablename} as row) as ${tablename}`,
  );
  return async () => (await pool.query(`select ${selections.join()}`)).rows[0];
}

function isRefused({ status, body }: Response) {
  const results: TestResult[] | undefined = body.results;
  return status >= 400 || !!results?.every(({ outcome }) => outcome === 'rejected');
}

async function expectSafeResponses<Input>(
  inputs: Input[],
  send: (input: Input) => Promise<Response>,
) {
  const hashDatabase = await createDatabaseHasher();
  let previousHashes = await hashDatabase();
  for (const input of inputs) {
    const response = await send(input);
    const hashes = await hashDatabase();
    const description = `seed ${SEED}: ${JSON.stringify(input)?.slice(0, 2000)}`;
    expect(response.status, description).toBeLessThan(500);
    if (isRefused(response)) expect(hashes, description).toEqual(previousHashes);
    previousHashes = hashes;
  }
  // Keeps the tables small, since each request hashes them whole.
  await server.db.$client.query('delete from shops');
}

function sampleValues(schema: JsonSchema, context: ArbitraryContext, numRuns = REQUEST_COUNT) {
  return fc.sample(addInvalidValues(createValidArbitrary(schema, context)), {
    seed: SEED,
    numRuns,
  });
}

function toTextFields(value: unknown): Record<string, string> {
  return Object.fromEntries(
    Object.entries(value ?? {})
      .slice(0, 10)
      .map(([name, field]) => [name, String(field).toWellFormed()]),
  );
}

function sendRequest(
  user: TestUser,
  { method, path, contentType }: { method: Method; path: string; contentType?: string },
  { parameters, body }: { parameters: unknown; body: unknown },
) {
  const { id = 'missing', ...query } = toTextFields(parameters);
  const request = user.client[method](
    `${path.replace('{id}', encodeURIComponent(id))}?${stringify(query)}`,
  );
  if (contentType !== 'multipart/form-data') {
    return contentType ? request.type('json').send(serializeJson(body)) : request;
  }
  const { file = '', ...fields } = toTextFields(body);
  const content = file.length % 4 === 0 ? Buffer.from(file) : jpeg;
  return request.field(fields).attach('file', content, 'photo.jpg');
}

const OPERATIONS = Object.entries(openApi.paths).flatMap(([path, operations]) =>
  Object.entries(operations)
    .filter(([, { parameters, requestBody }]) => parameters ?? requestBody)
    .map(([method, operation]) => ({ path, method: method as Method, ...operation })),
);

it.each(OPERATIONS)('$method $path gives no 5xx and no partial write', async (operation) => {
  const { owner, context } = await createShop();
  const staff = await signUpStaff(server, owner);
  const users = [owner, staff, owner, await signUpUser(server)];
  const [contentType, media] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
  const properties = Object.fromEntries(
    (operation.parameters ?? []).map(({ name, schema }) => [name, schema]),
  );
  const pathIds = [staff.memberId, owner.memberId, ...context.listIds('photoId')];
  const parameterSets = sampleValues(
    { type: 'object', properties, required: 'id' in properties ? ['id'] : [] },
    { components, listIds: () => pathIds },
  );
  const inputs = sampleValues(media?.schema ?? {}, context).map((body, index) => ({
    body,
    parameters: parameterSets[index],
    userIndex: index % users.length,
  }));

  await expectSafeResponses(inputs, (input) =>
    sendRequest(users[input.userIndex]!, { ...operation, contentType }, input),
  );
});

const CHANGE_KINDS = components.PushRequest!.properties!.changes!.items!.anyOf!.flatMap(
  (schema) => {
    const [entity, op] = ['entity', 'op'].map((name) => schema.properties?.[name]?.enum?.[0]);
    return entity ? { entity: entity as string, op: op as string, schema } : [];
  },
);

it.each(CHANGE_KINDS)('$entity $op gives no 5xx and no partial write', async (kind) => {
  const { owner, context } = await createShop();
  const listIds = (name: string) =>
    name === 'entityId'
      ? kind.op === 'create'
        ? []
        : context.listIds(`${kind.entity}Id`)
      : context.listIds(name);

  await expectSafeResponses(sampleValues(kind.schema, { components, listIds }), (change) =>
    owner.client
      .post('/sync/push')
      .type('json')
      .send(serializeJson({ deviceId: randomUUID(), changes: [change] })),
  );
});
