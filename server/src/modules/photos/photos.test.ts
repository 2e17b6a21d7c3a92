import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { signUpOwner, type TestMember } from '../../../tests/helpers/accounts.js';
import { buildDelete, buildItem, buildUpdate } from '../../../tests/helpers/changes.js';
import { pullRows, pushAccepted } from '../../../tests/helpers/sync.js';
import { setUpTestServer } from '../../../tests/helpers/testServer.js';
import { DAY_MS } from '../../time.js';
import { purgeRemovedPhotos } from './purge.js';

const server = setUpTestServer();
let owner: TestMember;

beforeEach(async () => {
  owner = await signUpOwner(server);
});

function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}

function sendUpload(content: Buffer, id: string = randomUUID(), itemId: string = randomUUID()) {
  return owner.client.post('/photos').field({ id, itemId }).attach('file', content, 'photo.jpg');
}

async function uploadPhoto(image = createImage(), id?: string, itemId?: string) {
  const { body } = await sendUpload(await image.toBuffer(), id, itemId).expect(200);
  return body.id as string;
}

async function readMetadata(id: string, size?: string) {
  const response = await owner.client.get(`/photos/${id}`).query({ size }).expect(200);
  return sharp(response.body).metadata();
}

it('stores a photo before its item has synced, and lists it in the pull', async () => {
  const id = await uploadPhoto();
  expect(await pullRows(owner, 'photos')).toMatchObject([
    { id, storagePath: `${owner.shopId}/${id}.jpg` },
  ]);
});

it.each([
  [3200, undefined, 1600],
  [3200, 'thumbnail', 320],
  [100, undefined, 100],
])('serves a %i px upload in size %s at %i px', async (uploadWidth, size, expectedWidth) => {
  const id = await uploadPhoto(createImage(uploadWidth, uploadWidth / 2));
  expect(await readMetadata(id, size)).toMatchObject({ format: 'jpeg', width: expectedWidth });
});

it('keeps the first upload of an id', async () => {
  const id = await uploadPhoto(createImage(40));
  await uploadPhoto(createImage(80), id);
  expect(await readMetadata(id)).toMatchObject({ width: 40 });
});

it('drops the EXIF position', async () => {
  const image = createImage().withExif({
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' },
  });
  expect((await readMetadata(await uploadPhoto(image))).exif).toBeUndefined();
});

it('applies the EXIF orientation', async () => {
  const id = await uploadPhoto(createImage(40, 20).withMetadata({ orientation: 6 }));
  expect(await readMetadata(id)).toMatchObject({ width: 20, height: 40 });
});

it.each([
  ['text', () => Promise.resolve(Buffer.from('not an image'))],
  ['an empty file', () => Promise.resolve(Buffer.alloc(0))],
  [
    'an SVG',
    () =>
      Promise.resolve(
        Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      ),
  ],
  ['a truncated JPEG', async () => (await createImage(800, 800).toBuffer()).subarray(0, 1000)],
])('refuses %s', async (_, createContent) => {
  const { body } = await sendUpload(await createContent()).expect(422);
  expect(body.errors).toMatchObject([{ field: 'file' }]);
});

it('refuses a file above 10 MB', async () => {
  const { body } = await sendUpload(Buffer.alloc(10 * 1024 * 1024 + 1)).expect(413);
  expect(body.code).toBe('payload_too_large');
});

it('refuses an id that is not a UUID', async () => {
  const { body } = await sendUpload(await createImage().toBuffer(), 'photo-1').expect(422);
  expect(body.errors).toMatchObject([{ field: 'id' }]);
});

it('refuses a body that is not multipart', async () => {
  expect((await owner.client.post('/photos').send({ id: randomUUID() })).status).toBe(422);
});

it('takes an 11th upload only when the item lists it', async () => {
  const itemId = await pushAccepted(owner, buildItem(owner));
  for (let index = 0; index < 10; index += 1) await uploadPhoto(createImage(), undefined, itemId);
  const id = randomUUID();
  const content = await createImage().toBuffer();
  expect((await sendUpload(content, id, itemId)).status).toBe(422);
  await pushAccepted(owner, buildUpdate('item', itemId, { photoIds: [id] }));
  expect((await sendUpload(content, id, itemId)).status).toBe(200);
});

it('hides a photo from another shop', async () => {
  const otherOwner = await signUpOwner(server);
  expect((await otherOwner.client.get(`/photos/${await uploadPhoto()}`)).status).toBe(404);
});

it('serves no photo without a token', async () => {
  expect((await server.createClient().get(`/photos/${await uploadPhoto()}`)).status).toBe(401);
});

describe('the purge job', () => {
  async function addListedPhoto() {
    const id = randomUUID();
    const itemId = await pushAccepted(owner, buildItem(owner, { photoIds: [id] }));
    await uploadPhoto(createImage(), id, itemId);
    return { id, itemId };
  }

  async function getStatusesAfterDays(id: string, dayCount: number) {
    await purgeRemovedPhotos(server.context);
    server.clock.advance(dayCount * DAY_MS);
    await purgeRemovedPhotos(server.context);
    await owner.refreshTokens();
    const getStatus = async (size: string) =>
      (await owner.client.get(`/photos/${id}`).query({ size })).status;
    return [await getStatus('full'), await getStatus('thumbnail')];
  }

  it.each([
    [29, [200, 200]],
    [30, [404, 404]],
  ])('%i days after a photo was removed, leaves the statuses %j', async (dayCount, expected) => {
    const { id, itemId } = await addListedPhoto();
    await pushAccepted(owner, buildUpdate('item', itemId, { photoIds: [] }));
    expect(await getStatusesAfterDays(id, dayCount)).toEqual(expected);
  });

  it("deletes the files of a deleted item's photo", async () => {
    const { id, itemId } = await addListedPhoto();
    await pushAccepted(owner, buildDelete('item', itemId));
    expect(await getStatusesAfterDays(id, 30)).toEqual([404, 404]);
  });

  it('keeps a photo that was removed and is listed again', async () => {
    const { id, itemId } = await addListedPhoto();
    await pushAccepted(owner, buildUpdate('item', itemId, { photoIds: [] }));
    await purgeRemovedPhotos(server.context);
    await pushAccepted(owner, buildUpdate('item', itemId, { photoIds: [id] }));
    expect(await getStatusesAfterDays(id, 30)).toEqual([200, 200]);
  });

  it('keeps a photo whose item has not synced', async () => {
    expect(await getStatusesAfterDays(await uploadPhoto(), 30)).toEqual([200, 200]);
  });
});
