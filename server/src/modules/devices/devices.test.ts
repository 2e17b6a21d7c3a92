import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  sendLogin,
  signInOnNewDevice,
  signUpOwner,
  signUpStaff,
  type TestUser,
} from '../../../tests/helpers/accounts.js';
import { getOutcome } from '../../../tests/helpers/problems.js';
import { setUpTestServer } from '../../../tests/helpers/testServer.js';
import { formatRegisterCode, parseRegisterCode } from './registerCode.js';

const server = setUpTestServer();

async function getRegisterCode(user: TestUser, device: object = {}) {
  const request = user.client.post('/devices').send({ id: randomUUID(), ...device });
  return (await request.expect(200)).body.registerCode;
}

it.each([
  [1, 'A'],
  [26, 'Z'],
  [27, 'AA'],
  [702, 'ZZ'],
  [703, 'AAA'],
])('converts between the sequence %i and the code %s', (sequence, registerCode) => {
  expect(formatRegisterCode(sequence)).toBe(registerCode);
  expect(parseRegisterCode(registerCode)).toBe(sequence);
});

it('gives concurrent registrations distinct consecutive codes', async () => {
  const owner = await signUpOwner(server);
  const signIns = await Promise.all([1, 2, 3].map(() => signInOnNewDevice(server, owner)));
  expect(signIns.map(({ registerCode }) => registerCode).sort()).toEqual(['B', 'C', 'D']);
});

it('returns the same code for a repeated registration', async () => {
  const owner = await signUpOwner(server);
  expect(await getRegisterCode(owner, { id: owner.deviceId })).toBe('A');
});

it.each(['A', 'Z'])(
  'does not grant the claimed code %s, which is not a skipped one',
  async (code) => {
    expect(await getRegisterCode(await signUpOwner(server), { registerCode: code })).toBe('B');
  },
);

it("refuses another member's device id", async () => {
  const owner = await signUpOwner(server);
  const staff = await signUpStaff(server, owner);
  const request = staff.client.post('/devices').send({ id: owner.deviceId });
  expect(await getOutcome(request)).toBe('409 device_taken');
});

it('lists the signed-in devices of the team', async () => {
  const owner = await signUpOwner(server);
  const staff = await signUpStaff(server, owner);
  await getRegisterCode(staff, { id: staff.deviceId, name: 'Pixel 8' });
  expect((await owner.client.get('/devices')).body.devices).toMatchObject([
    { memberName: 'Jonas', registerCode: 'B', name: 'Pixel 8', isCurrent: false },
    { memberName: 'Mara', registerCode: 'A', isCurrent: true },
  ]);
});

it('lists a device once after it signs in again', async () => {
  const owner = await signUpOwner(server);
  const client = server.createClient((await sendLogin(server, owner.email)).body.accessToken);
  await client.post('/devices').send({ id: owner.deviceId }).expect(200);
  expect((await client.get('/devices')).body.devices).toMatchObject([{ isCurrent: true }]);
});

it('reports the last sync of a device and of its member', async () => {
  const owner = await signUpOwner(server);
  expect((await owner.client.get('/members')).body.members[0].lastSyncedAt).toBeNull();
  await owner.client.get('/sync/pull').expect(200);
  const [{ lastSyncedAt }] = (await owner.client.get('/devices')).body.devices;
  expect(lastSyncedAt).toMatch(/^\d{4}-.*Z$/);
  expect((await owner.client.get('/members')).body.members).toMatchObject([{ lastSyncedAt }]);
});

it('signs out a lost device', async () => {
  const owner = await signUpOwner(server);
  const lostDevice = await signInOnNewDevice(server, owner);
  const [{ sessionId }] = (await owner.client.get('/devices')).body.devices;
  await owner.client.delete(`/sessions/${sessionId}`).expect(204);
  expect(await getOutcome(lostDevice.client.get('/members'))).toBe('401 unauthorized');
  expect(await getOutcome(lostDevice.sendRefresh())).toBe('401 invalid_refresh_token');
});
