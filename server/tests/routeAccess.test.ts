import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { beforeAll, describe, expect, it } from 'vitest';
import { routes } from '../src/routes.js';
import {
  PASSWORD,
  SHOP_INPUT,
  signUpOwner,
  signUpStaff,
  signUpUser,
  type TestMember,
} from './helpers/accounts.js';
import { getOutcome } from './helpers/problems.js';
import { createJpeg, seedShop } from './helpers/shopData.js';
import { setUpTestServer } from './helpers/testServer.js';

const server = setUpTestServer();
const jpeg = await createJpeg();

const UNAUTHORIZED = '401 unauthorized';
const FORBIDDEN = '403 role_forbidden';
const REMOVED = '403 member_removed';
const NO_SHOP = '403 shop_required';
const NOT_FOUND = '404 not_found';

const CALLER_NAMES = ['noToken', 'noShop', 'otherShop', 'removed', 'staff', 'owner'] as const;
type Outcomes = Record<(typeof CALLER_NAMES)[number], string>;

function expectForMembers(success: string, overrides: Partial<Outcomes> = {}): Outcomes {
  const refusals = { noToken: UNAUTHORIZED, noShop: NO_SHOP, removed: REMOVED };
  return { ...refusals, otherShop: success, staff: success, owner: success, ...overrides };
}

/** A route without an id acts on the caller's own shop, so it succeeds for another shop too. */
function expectForOwners(success: string, otherShop = success) {
  return expectForMembers(success, { staff: FORBIDDEN, otherShop });
}

async function createFixture() {
  const owner = await signUpOwner(server);
  const staff = await signUpStaff(server, owner);
  const removed = await signUpStaff(server, owner);
  await owner.client.delete(`/members/${removed.memberId}`).expect(204);
  const { devices } = (await owner.client.get('/devices')).body;
  return {
    callers: {
      owner,
      staff,
      removed,
      otherShop: await signUpOwner(server),
      noShop: await signUpUser(server),
      noToken: undefined,
    },
    invite: (await owner.client.post('/invites')).body,
    staffSessionId: devices[0].sessionId as string,
    ...(await seedShop(owner)),
  };
}
type Fixture = Awaited<ReturnType<typeof createFixture>>;

interface RouteCase {
  expected: Outcomes;
  /** The value of `:id`, which belongs to the fixture's shop. */
  getId?: (fixture: Fixture) => string;
  addBody?: (request: Test, fixture: Fixture, caller?: Partial<TestMember>) => Test;
  /** The case changes callers, and so needs a fixture of its own. */
  isDestructive?: true;
}

const getStaffId = ({ callers }: Fixture) => callers.staff.memberId;

const CASES: Record<string, RouteCase> = {
  'POST /auth/password/change': {
    expected: expectForMembers('204', { noShop: '204' }),
    addBody: (request) => request.send({ currentPassword: PASSWORD, newPassword: PASSWORD }),
  },
  'DELETE /account': {
    expected: expectForMembers('409 last_owner', { noShop: '204', removed: '204', staff: '204' }),
    isDestructive: true,
  },
  'POST /shops': {
    expected: expectForMembers('409 already_member', { noShop: '201' }),
    addBody: (request) => request.send(SHOP_INPUT),
    isDestructive: true,
  },
  'POST /invites/accept': {
    expected: expectForMembers('409 already_member', { noShop: '200' }),
    addBody: (request, { invite }) => request.send({ code: invite.code }),
    isDestructive: true,
  },
  'POST /invites': { expected: expectForOwners('201') },
  'GET /invites': { expected: expectForOwners('200') },
  'DELETE /invites/:id': {
    expected: expectForOwners('204', NOT_FOUND),
    getId: ({ invite }) => invite.id,
  },
  'GET /members': { expected: expectForOwners('200') },
  'PATCH /members/:id': {
    expected: expectForOwners('204', NOT_FOUND),
    getId: getStaffId,
    addBody: (request) => request.send({ role: 'staff' }),
  },
  'DELETE /members/:id': {
    expected: expectForOwners('204', NOT_FOUND),
    getId: getStaffId,
    isDestructive: true,
  },
  'POST /devices': {
    expected: expectForMembers('200'),
    addBody: (request, _fixture, caller) => request.send({ id: caller?.deviceId }),
  },
  'GET /devices': { expected: expectForOwners('200') },
  'DELETE /sessions/:id': {
    expected: expectForOwners('204', NOT_FOUND),
    getId: ({ staffSessionId }) => staffSessionId,
    isDestructive: true,
  },
  'POST /subscription/verify': {
    expected: expectForOwners('200'),
    addBody: (request) => request.send({ receipt: 'receipt', plan: 'network' }),
  },
  'POST /shop/deletion': { expected: expectForOwners('200') },
  'DELETE /shop/deletion': { expected: expectForOwners('200') },
  'GET /backups/status': { expected: expectForMembers('200') },
  'POST /sync/push': {
    // A removed member's changes are judged one by one.
    expected: expectForMembers('200', { removed: '200' }),
    addBody: (request, _fixture, caller) =>
      request.send({ deviceId: caller?.deviceId, changes: [] }),
  },
  'GET /sync/pull': { expected: expectForMembers('200') },
  'PUT /reservations': {
    expected: expectForMembers('200'),
    addBody: (request, _fixture, caller) =>
      request.send({ deviceId: caller?.deviceId, itemIds: [] }),
  },
  'POST /photos': {
    expected: expectForMembers('200'),
    addBody: (request) =>
      request.field({ id: randomUUID(), itemId: randomUUID() }).attach('file', jpeg, 'photo.jpg'),
  },
  'GET /photos/:id': {
    expected: expectForMembers('200', { otherShop: NOT_FOUND }),
    getId: ({ photoId }) => photoId,
  },
};

const PUBLIC_ROUTE_NAMES = [
  'GET /config',
  'GET /health',
  'POST /auth/apple',
  'POST /auth/login',
  'POST /auth/logout',
  'POST /auth/password/forgot',
  'POST /auth/password/reset',
  'POST /auth/refresh',
  'POST /auth/signup',
];

const namedRoutes = routes.map((route) => ({
  ...route,
  name: `${route.method.toUpperCase()} ${route.path}`,
}));

it('has no public route but the listed ones', () => {
  const publicRoutes = namedRoutes.filter(({ access }) => access === 'public');
  expect(publicRoutes.map(({ name }) => name).sort()).toEqual(PUBLIC_ROUTE_NAMES);
});

describe('the outcome for each kind of caller', () => {
  let sharedFixture: Fixture;
  beforeAll(async () => {
    sharedFixture = await createFixture();
  });

  it.each(namedRoutes.filter(({ access }) => access !== 'public'))('$name', async (route) => {
    const routeCase = CASES[route.name];
    if (!routeCase) throw new Error(`CASES has no entry for ${route.name}`);
    const fixture = routeCase.isDestructive ? await createFixture() : sharedFixture;
    const path = route.path.replace(':id', routeCase.getId?.(fixture) ?? '');

    const outcomes: Partial<Outcomes> = {};
    for (const callerName of CALLER_NAMES) {
      const caller = fixture.callers[callerName];
      const request = server.createClient(caller?.accessToken)[route.method](path);
      outcomes[callerName] = await getOutcome(
        routeCase.addBody?.(request, fixture, caller) ?? request,
      );
    }
    expect(outcomes).toEqual(routeCase.expected);
  });
});
