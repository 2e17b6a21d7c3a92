import pg from 'pg';
import { afterEach, expect, it, vi } from 'vitest';
import { signUpOwner, type TestMember } from '../../../../tests/helpers/accounts.js';
import {
  buildConsignor,
  buildItem,
  buildLine,
  buildSale,
  type TestChange,
} from '../../../../tests/helpers/changes.js';
import { formatResult, pushChanges } from '../../../../tests/helpers/sync.js';
import { setUpTestServer } from '../../../../tests/helpers/testServer.js';

type BuildChange = (owner: TestMember, consignorId: string) => TestChange;

const server = setUpTestServer();

afterEach(() => {
  vi.restoreAllMocks();
});

async function countStatements(buildChange: BuildChange, changeCount: number) {
  const owner = await signUpOwner(server);
  const consignors = Array.from({ length: changeCount }, () => buildConsignor());
  await pushChanges(owner, consignors);
  const changes = consignors.map(({ entityId }) => buildChange(owner, entityId));

  const query = vi.spyOn(pg.Client.prototype, 'query').mockClear();
  const results = await pushChanges(owner, changes);
  expect(results.map(formatResult)).toEqual(changes.map(() => 'accepted'));
  return query.mock.calls.length;
}

it.each<[string, BuildChange]>([
  ['items', (owner, consignorId) => buildItem(owner, { consignorId })],
  ['sales', (owner, consignorId) => buildSale(owner, [buildLine(null, { consignorId })])],
])('pushes the %s of many consignors with as many statements as one', async (_name, build) => {
  expect(await countStatements(build, 20)).toBe(await countStatements(build, 1));
});
