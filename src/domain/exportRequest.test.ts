import { listStaleDevices } from './exportRequest';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };

it.each([
  ['last synced before midnight in the shop', '2027-01-01T10:00:00.000Z', '2027-03-31T21:59:00.000Z', 1],
  ['last synced after midnight in the shop', '2027-01-01T10:00:00.000Z', '2027-03-31T22:01:00.000Z', 0],
  ['signed in during the period and never synced', '2027-03-20T10:00:00.000Z', null, 1],
  ['signed in after the period', '2027-04-02T10:00:00.000Z', null, 0],
])('judges a device that %s', (_description, signedInAt, lastSyncedAt, expectedCount) => {
  const staleDevices = listStaleDevices([{ signedInAt, lastSyncedAt }], MARCH, 'Europe/Berlin');
  expect(staleDevices).toHaveLength(expectedCount);
});
