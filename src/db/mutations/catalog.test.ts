import {
  buildCategory,
  buildContainer,
  buildItem,
  buildLocation,
  buildMember,
  buildShop,
  LOCATION_ID,
} from '../../../tests/helpers/builders';
import { createTestDatabase } from '../../../tests/helpers/testDatabase';
import { DuplicateNameError } from '../catalogErrors';
import { listCategories, listContainers } from '../queries/catalog';
import { items } from '../schema';
import { createCategory, deleteCategory, updateCategory } from './categories';
import { createContainer, deleteContainer, updateContainer } from './containers';
import { createLocation, deleteLocation } from './locations';

const clothing = buildCategory({ name: 'Clothing' });
const coats = buildCategory({ name: 'Coats', parentId: clothing.id });
const categories = [clothing, coats];
const annex = buildLocation({ name: 'Annex' });
const locations = [buildLocation({ id: LOCATION_ID }), annex];
const NEW_LOCATION = { name: 'Market', address: '', latitude: null, longitude: null };

describe('categories', () => {
  it('refuses the name of a sibling in another letter case', async () => {
    const { mutate } = await createTestDatabase({ categories });
    await expect(mutate(createCategory, { name: ' COATS', parentId: clothing.id })).rejects.toThrow(
      DuplicateNameError,
    );
  });

  it('refuses a move into its own subtree', async () => {
    const { mutate } = await createTestDatabase({ categories });
    await expect(
      mutate(updateCategory, { id: clothing.id, fields: { parentId: coats.id } }),
    ).rejects.toThrow('is in the subtree');
  });

  it('moves the subcategories of a deleted category up', async () => {
    const { db, mutate } = await createTestDatabase({ categories });
    await mutate(deleteCategory, clothing.id);
    expect(await listCategories(db)).toMatchObject([{ name: 'Coats', parentId: null }]);
  });

  it('blocks a delete while a subcategory holds items', async () => {
    const { mutate } = await createTestDatabase({
      categories,
      items: [buildItem({ categoryId: coats.id })],
    });
    await expect(mutate(deleteCategory, clothing.id)).rejects.toMatchObject({ itemCount: 1 });
  });
});

describe('containers', () => {
  const container = buildContainer({ code: 'VIN-BOX-A01' });

  it('skips a code that is taken', async () => {
    const { db, mutate } = await createTestDatabase({ containers: [container] });
    await mutate(createContainer, { name: 'Shelf', locationId: LOCATION_ID });
    expect((await listContainers(db)).map(({ code }) => code)).toEqual([
      'VIN-BOX-A01',
      'VIN-BOX-A02',
    ]);
  });

  it('counts drafts and items in stock, but not sold ones, against a delete', async () => {
    const statuses = ['draft', 'in_stock', 'sold', 'removed'] as const;
    const { mutate } = await createTestDatabase({
      containers: [container],
      items: statuses.map((status) => buildItem({ status, containerId: container.id })),
    });
    await expect(mutate(deleteContainer, container.id)).rejects.toMatchObject({ itemCount: 2 });
  });

  it('takes its items with it to another location', async () => {
    const { db, mutate } = await createTestDatabase({
      locations,
      containers: [container],
      items: [buildItem({ containerId: container.id })],
    });
    await mutate(updateContainer, { id: container.id, fields: { locationId: annex.id } });
    expect(await db.select().from(items)).toMatchObject([{ locationId: annex.id }]);
  });
});

describe('locations', () => {
  it('refuses a second location on the single plan', async () => {
    const { mutate } = await createTestDatabase({ shops: [buildShop({ plan: 'single' })] });
    await expect(mutate(createLocation, NEW_LOCATION)).rejects.toMatchObject({
      reason: 'plan_limit',
    });
  });

  it('refuses a new location from staff', async () => {
    const { mutate } = await createTestDatabase({ members: [buildMember({ role: 'staff' })] });
    await expect(mutate(createLocation, NEW_LOCATION)).rejects.toMatchObject({
      reason: 'role_forbidden',
    });
  });

  it('refuses to delete the last location', async () => {
    const { mutate } = await createTestDatabase();
    await expect(mutate(deleteLocation, LOCATION_ID)).rejects.toThrow('last location');
  });

  it('blocks a delete while it holds items', async () => {
    const { mutate } = await createTestDatabase({ locations, items: [buildItem()] });
    await expect(mutate(deleteLocation, LOCATION_ID)).rejects.toMatchObject({ itemCount: 1 });
  });

  it('deletes its containers with it', async () => {
    const containers = [buildContainer({ locationId: annex.id })];
    const { db, mutate } = await createTestDatabase({ locations, containers });
    await mutate(deleteLocation, annex.id);
    expect(await listContainers(db)).toEqual([]);
  });
});
