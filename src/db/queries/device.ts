import { asc, eq, isNull } from 'drizzle-orm';

import type { Db } from '../localDatabase';
import { cachePreparedQuery } from '../prepared';
import { deviceSettings, locations, members, shops } from '../schema';
import type { DeviceSettings, Location, Member, Shop } from '../schema';

export interface DeviceContext {
  settings: DeviceSettings;
  shop: Shop;
  member: Member;
}

export async function getDeviceSettings(db: Db): Promise<DeviceSettings> {
  const settings = await db.select().from(deviceSettings).get();
  if (!settings) throw new Error('device_settings has no row');
  return settings;
}

const getDeviceContextQuery = cachePreparedQuery((db) =>
  db
    .select({ settings: deviceSettings, shop: shops, member: members })
    .from(deviceSettings)
    .innerJoin(members, eq(members.id, deviceSettings.memberId))
    .crossJoin(shops)
    .prepare(),
);

/** Resolves to undefined until the shop and member rows have been pulled. */
export function findDeviceContext(db: Db): Promise<DeviceContext | undefined> {
  return getDeviceContextQuery(db).get();
}

const getLocationsQuery = cachePreparedQuery((db) =>
  db
    .select()
    .from(locations)
    .where(isNull(locations.deletedAt))
    .orderBy(asc(locations.name))
    .prepare(),
);

export function listLocations(db: Db): Promise<Location[]> {
  return getLocationsQuery(db).all();
}

/** Returns the picked location, else the shop's only one; null when the member has to pick. */
export function resolveLocationId(
  pickedLocationId: string | null,
  activeLocations: Location[],
): string | null {
  const pickedLocation = activeLocations.find(({ id }) => id === pickedLocationId);
  const onlyLocation = activeLocations.length === 1 ? activeLocations[0] : undefined;
  return (pickedLocation ?? onlyLocation)?.id ?? null;
}
