import { getItemStatus, isReservedByOtherDevice } from './itemStatus';

const LEASE_END = new Date('2027-03-01T10:15:00.000Z');
const DURING_LEASE = new Date('2027-03-01T10:14:59.999Z');
const LEASED_ITEM = {
  status: 'in_stock',
  reservedUntil: LEASE_END.toISOString(),
  reservedByDeviceId: 'device-a',
} as const;

describe('getItemStatus', () => {
  it('reads reserved while the lease runs', () => {
    expect(getItemStatus(LEASED_ITEM, DURING_LEASE)).toBe('reserved');
  });

  it('reads in_stock once the lease ends', () => {
    expect(getItemStatus(LEASED_ITEM, LEASE_END)).toBe('in_stock');
  });

  it('ignores a lease on a sold item', () => {
    expect(getItemStatus({ ...LEASED_ITEM, status: 'sold' }, DURING_LEASE)).toBe('sold');
  });
});

describe('isReservedByOtherDevice', () => {
  it.each([
    ['device-a', false],
    ['device-b', true],
  ])('answers %s with %s', (deviceId, expectedResult) => {
    expect(isReservedByOtherDevice(LEASED_ITEM, deviceId, DURING_LEASE)).toBe(expectedResult);
  });
});
