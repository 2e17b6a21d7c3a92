import { and, eq, isNull } from 'drizzle-orm';

import { pickChangedFields } from '@/domain/changedFields';

import { RowNotFoundError } from '../errors';
import { getDeviceSettings, listLocations, resolveLocationId } from '../queries/device';
import { containers, deviceSettings, shops, type Location } from '../schema';
import { assertNoActiveItems, assertUniqueName, validateName } from './catalogRules';
import { assertWithinLimit, type MutationContext } from './context';

export type LocationFields = Pick<Location, 'name' | 'address' | 'latitude' | 'longitude'>;

/** Resolves to the location's id. */
export async function createLocation(
  context: MutationContext,
  fields: LocationFields,
): Promise<string> {
  const { db } = context;
  context.assertAllowed('addLocation');
  assertWithinLimit('maxNotesLength', fields.address.length);
  const row = { ...fields, id: context.createId(), name: validateName(fields.name) };
  const existingLocations = await listLocations(db);
  assertUniqueName(row, existingLocations);
  // Stores an implicit location, so that the second one does not make the member pick again.
  const locationId = resolveLocationId((await getDeviceSettings(db)).locationId, existingLocations);
  await db.update(deviceSettings).set({ locationId });
  await context.createRow('location', row);
  return row.id;
}

export async function updateLocation(
  context: MutationContext,
  { id, fields }: { id: string; fields: Partial<LocationFields> },
): Promise<void> {
  context.assertAllowed('manageLocations');
  const existingLocations = await listLocations(context.db);
  const location = existingLocations.find((candidate) => candidate.id === id);
  if (!location) throw new RowNotFoundError('locations', id);
  assertWithinLimit('maxNotesLength', fields.address?.length ?? 0);
  const name = validateName(fields.name ?? location.name);
  assertUniqueName({ id, name }, existingLocations);
  await context.updateRow('location', id, pickChangedFields(location, { ...fields, name }));
}

/** Also deletes the location's containers, which are empty. */
export async function deleteLocation(context: MutationContext, id: string): Promise<void> {
  const { db, shop } = context;
  context.assertAllowed('manageLocations');
  const remainingLocation = (await listLocations(db)).find((location) => location.id !== id);
  if (!remainingLocation) throw new Error(`location ${id} is the shop's last location`);
  await assertNoActiveItems(db, 'locationId', [id]);

  const deletedContainers = await db
    .update(containers)
    .set({ deletedAt: context.now })
    .where(and(eq(containers.locationId, id), isNull(containers.deletedAt)))
    .returning({ id: containers.id });
  const isPrimary = shop.primaryLocationId === id;
  if (isPrimary) await db.update(shops).set({ primaryLocationId: remainingLocation.id });
  await context.deleteRow('location', id, {
    containers: deletedContainers.map((container) => container.id),
    shops: isPrimary ? [shop.id] : [],
  });
}
