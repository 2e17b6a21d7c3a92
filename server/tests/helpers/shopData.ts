import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';
import type { TestMember } from './accounts.js';

function buildCreate(entity: string, payload: object, entityId = randomUUID()) {
  const createdAt = new Date().toISOString();
  return { id: randomUUID(), entity, entityId, op: 'create', payload, createdAt };
}

/** The changes that create an item and sell it. */
export function buildSoldItemChanges(locationId: string, itemId = randomUUID()) {
  const item = { sku: itemId, title: 'Wool coat', priceCents: 4250, status: 'in_stock' };
  const line = { itemId, titleSnapshot: 'Wool coat', priceCents: 4250, discountCents: 0 };
  const sale = { number: 'A-000001', totalCents: 4250, discountCents: 0, method: 'cash' };
  return [
    buildCreate('item', { ...item, locationId }, itemId),
    buildCreate('sale', { ...sale, locationId, lines: [{ id: randomUUID(), ...line }] }),
  ];
}

export function createJpeg() {
  const create = { width: 64, height: 48, channels: 3, background: 'teal' } as const;
  return sharp({ create }).jpeg().toBuffer();
}

/** Gives the member's shop a sold item with a photo, and a consignor. */
export async function seedShop(member: TestMember) {
  const [itemId, photoId] = [randomUUID(), randomUUID()];
  const changes = [
    ...buildSoldItemChanges(member.locationId, itemId),
    buildCreate('consignor', { name: 'Greta Holm', iban: 'DE89370400440532013000' }),
  ];
  const { body } = await member.client
    .post('/sync/push')
    .send({ deviceId: member.deviceId, changes });
  expect(body.results).toMatchObject(changes.map(() => ({ outcome: 'accepted' })));
  await member.client
    .post('/photos')
    .field({ id: photoId, itemId })
    .attach('file', await createJpeg(), 'photo.jpg')
    .expect(200);
  return { photoId };
}
