import { randomUUID } from 'node:crypto';

import { Client } from 'pg';
import sharp from 'sharp';

import { createCategory } from '@/db/mutations/categories';
import { createContainer, updateContainer } from '@/db/mutations/containers';
import { createItem, deleteItem, removeItems, updateItem } from '@/db/mutations/items';
import { createLocation } from '@/db/mutations/locations';
import { createItemWithPhotos } from '@/db/mutations/saveItem';
import { listPendingUploads } from '@/db/queries/photoFiles';
import { photoFiles } from '@/db/schema';

import { startServer, type TestServer } from '../helpers/startServer';
import type { TestDevice } from '../helpers/TestDevice';
import { waitUntil } from '../helpers/waitUntil';
import { createDevicePair, syncInTurn } from './fixtures';

const COAT = { title: 'Coat', priceCents: 4000 };

let server: TestServer;
let first: TestDevice;
let second: TestDevice;

beforeAll(async () => {
  server = await startServer();
});

afterAll(() => server.stop());

beforeEach(async () => {
  [first, second] = await createDevicePair(server.apiUrl);
  await second.sync();
});

const syncBothDevices = () => syncInTurn(first, second, first);

async function importPhoto(content?: Buffer) {
  const image = sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'teal' } });
  const uri = await first.adapters.files.writeTemporaryFile(
    content ?? (await image.jpeg().toBuffer()),
  );
  const photoId = randomUUID();
  await first.session.photoStore.importPhoto(photoId, uri);
  return photoId;
}

async function addItemWithPhoto(content?: Buffer) {
  const photoId = await importPhoto(content);
  const item = await first.mutate(createItemWithPhotos, { ...COAT, photoIds: [photoId] });
  return { itemId: item.id, photoId };
}

async function addUploadedPhoto() {
  const ids = await addItemWithPhoto();
  await first.session.photoStore.uploadNow();
  await syncBothDevices();
  return ids;
}

/** Leaves the database as a restore of a backup that predates `photoId` would. */
async function restoreWithoutPhoto(photoId: string) {
  const client = new Client(server.databaseUrl);
  await client.connect();
  await client.query('delete from photos where id = $1', [photoId]);
  await client.query('update shops set sync_epoch = gen_random_uuid()');
  await client.end();
}

describe('items', () => {
  it('predicts the rows that the server stores', async () => {
    const location = { name: 'Annex', address: '1 Quay', latitude: 53.5, longitude: 10 };
    const item = await first.mutate(createItem, {
      ...COAT,
      barcode: '0884912129741',
      categoryId: await first.mutate(createCategory, { name: 'Coats', parentId: null }),
    });
    const containerId = await first.mutate(createContainer, {
      name: 'Rail 1',
      locationId: item.locationId,
    });
    await first.mutate(updateItem, { id: item.id, fields: { containerId, brand: 'COS' } });
    const locationId = await first.mutate(createLocation, location);
    await first.mutate(updateContainer, { id: containerId, fields: { locationId } });
    await first.mutate(removeItems, { itemIds: [item.id], reason: 'damaged' });
    const [localItem] = await first.listRows('items');
    const localContainers = await first.listRows('containers');

    await syncBothDevices();

    const timestamps = { createdAt: expect.any(String), updatedAt: expect.any(String) };
    expect(await second.listRows('items')).toEqual([{ ...localItem, ...timestamps }]);
    expect(await second.listRows('containers')).toEqual(localContainers);
  });

  it('keeps concurrent edits of different fields', async () => {
    const { id } = await first.mutate(createItem, COAT);
    await syncBothDevices();
    await first.mutate(updateItem, { id, fields: { priceCents: 3500 } });
    await second.mutate(updateItem, { id, fields: { title: 'Wool coat' } });

    await syncBothDevices();

    expect(await first.listRows('items')).toMatchObject([{ title: 'Wool coat', priceCents: 3500 }]);
  });
});

describe('photos', () => {
  it('shows an uploaded photo on another device', async () => {
    const { photoId } = await addUploadedPhoto();
    const uri = await second.session.photoStore.getUri(photoId, 'full');
    const { width } = await sharp(await second.adapters.files.readBytes(uri!)).metadata();
    expect(width).toBe(1600);
  });

  it('keeps a photo that was seen once available offline', async () => {
    const { photoId } = await addUploadedPhoto();
    await second.session.photoStore.getUri(photoId, 'thumbnail');
    second.adapters.network.setOnline(false);
    await second.restart();
    expect(await second.session.photoStore.getUri(photoId, 'thumbnail')).toMatch(/thumbnail\.jpg$/);
  });

  it('renews an expired access token for a download', async () => {
    const { photoId } = await addUploadedPhoto();
    const { api, saveSession } = second.auth.getState();
    await saveSession({ ...(await api.refreshSession()), accessToken: 'expired' });
    expect(await second.session.photoStore.getUri(photoId, 'thumbnail')).toMatch(/\.jpg$/);
  });

  it('uploads a photo added offline after reconnecting', async () => {
    first.adapters.network.setOnline(false);
    first.session.start();
    const { photoId } = await addItemWithPhoto();
    first.adapters.network.setOnline(true);

    await waitUntil(async () => (await first.listRows('photos')).length > 0);

    expect(await first.listRows('photos')).toMatchObject([{ id: photoId }]);
  });

  it('keeps a photo pending after a lost response, and stores it once', async () => {
    await addItemWithPhoto();
    first.adapters.network.dropNextResponse(/photos/);
    await first.session.photoStore.uploadNow();
    expect(await listPendingUploads(first.db)).toMatchObject([{ attempts: 1 }]);

    await first.session.photoStore.uploadNow();
    await first.sync();

    expect(await first.listRows('photos')).toHaveLength(1);
  });

  it('uploads a photo again that a restored server lacks', async () => {
    const { photoId } = await addUploadedPhoto();
    first.session.start();
    await first.sync();
    await restoreWithoutPhoto(photoId);
    await first.sync();

    await waitUntil(async () => {
      await second.sync();
      return (await second.listRows('photos')).length > 0;
    });

    expect(await second.listRows('photos')).toMatchObject([{ id: photoId }]);
  });

  it('uploads other photos past one that the server refuses', async () => {
    const { photoId } = await addItemWithPhoto(Buffer.from('not an image'));
    await addUploadedPhoto();
    expect(await listPendingUploads(first.db)).toMatchObject([{ id: photoId, attempts: 1 }]);
  });

  it('deletes the file of a photo that was taken off its item', async () => {
    const { itemId, photoId } = await addItemWithPhoto();
    await first.mutate(updateItem, { id: itemId, fields: { photoIds: [] } });
    await first.session.photoStore.deleteUnusedFiles();
    expect(await first.session.photoStore.getUri(photoId, 'full')).toBeNull();
  });

  it('deletes the downloaded file of an item that another device deleted', async () => {
    const { itemId, photoId } = await addUploadedPhoto();
    await second.session.photoStore.getUri(photoId, 'thumbnail');
    await first.mutate(deleteItem, itemId);
    await syncBothDevices();
    await second.session.photoStore.deleteUnusedFiles();
    second.adapters.network.setOnline(false);
    expect(await second.session.photoStore.getUri(photoId, 'thumbnail')).toBeNull();
  });

  it('deletes the file of an interrupted save at the next start', async () => {
    const photoId = await importPhoto();
    await first.restart();
    first.session.start();
    await waitUntil(async () => (await first.db.$count(photoFiles)) === 0);
    expect(await first.session.photoStore.getUri(photoId, 'full')).toBeNull();
  });
});
