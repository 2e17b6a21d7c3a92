import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { TestMember } from './accounts.js';
import { buildItem, buildLine, buildSale } from './changes.js';
import { populateShop } from './populatedShop.js';

/** The changes that create an item and sell it for 42.50. */
export function buildSoldItemChanges(location: Pick<TestMember, 'locationId'>) {
  const item = buildItem(location);
  const sale = buildSale(location, [buildLine(item.entityId, { priceCents: 4250 })]);
  return [item, sale].map((change) => ({ ...change, createdAt: new Date().toISOString() }));
}

export function createJpeg() {
  const create = { width: 64, height: 48, channels: 3, background: 'teal' } as const;
  return sharp({ create }).jpeg().toBuffer();
}

/** Gives the owner's shop a row in every synced table, and a photo file. */
export async function seedShop(owner: TestMember) {
  const { itemId } = await populateShop(owner);
  const photoId = randomUUID();
  await owner.client
    .post('/photos')
    .field({ id: photoId, itemId })
    .attach('file', await createJpeg(), 'photo.jpg')
    .expect(200);
  return { photoId };
}
