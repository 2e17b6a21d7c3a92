import { deviceSettings } from '../schema';
import type { MutationContext } from './context';

export async function setDeviceLocation(
  { db }: MutationContext,
  locationId: string,
): Promise<void> {
  await db.update(deviceSettings).set({ locationId });
}

export async function dismissDatabaseReset({ db }: MutationContext): Promise<void> {
  await db.update(deviceSettings).set({ wasDatabaseReset: false });
}
