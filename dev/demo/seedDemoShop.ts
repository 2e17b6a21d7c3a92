import { type DemoAccounts, prepareAccounts, signInOwner } from './accounts';
import { buildChangePhases } from './changes';
import type { DemoClient } from './client';
import type { GeneratorOptions } from './generator/context';
import {
  generateShopHistory,
  type ShopHistory,
  type ShopRows,
} from './generator/generateShopHistory';
import type { PhotoPlan } from './generator/photos';
import { FINAL_PHOTO_ID } from './generator/products/featured';
import { SeededRandom } from './generator/SeededRandom';
import { loadPicture } from './pictures';

type DemoOptions = Pick<GeneratorOptions, 'seed' | 'size'>;

const DEFAULT_OPTIONS: DemoOptions = {
  seed: 1,
  size: { unsoldItemCount: 320, saleLineCount: 2200, consignorCount: 30 },
};
const UPLOAD_CONCURRENCY = 4;

export function generateDemoHistory(
  { shop, owner, staff }: DemoAccounts,
  options: DemoOptions,
): ShopHistory {
  return generateShopHistory({
    ...options,
    now: new Date(shop.createdAt),
    shopId: shop.id,
    ownerRegister: owner.register,
    staffRegister: staff.register,
  });
}

async function pushRows(accounts: DemoAccounts, rows: ShopRows, seed: number): Promise<void> {
  // Deterministic change ids make a repeated push a replay, which the server ignores.
  const random = new SeededRandom(~seed);
  for (const phase of buildChangePhases(accounts, rows)) {
    for (const { client, register } of [accounts.staff, accounts.owner]) {
      const changes = phase
        .filter(({ memberId }) => memberId === register.memberId)
        .map(({ change, createdAt }) => ({ ...change, createdAt, id: random.nextUuid() }));
      await client.pushChanges(register.deviceId, changes);
    }
  }
}

async function uploadPhotos(client: DemoClient, photos: PhotoPlan[]): Promise<void> {
  const uploadQueue = async (queue: PhotoPlan[]): Promise<void> => {
    for (let photo = queue.pop(); photo; photo = queue.pop()) {
      await client.uploadPhoto(photo, await loadPicture(photo));
    }
  };
  const queue = photos.filter(({ id }) => id !== FINAL_PHOTO_ID);
  await Promise.all(Array.from({ length: UPLOAD_CONCURRENCY }, () => uploadQueue(queue)));
  await uploadQueue(photos.filter(({ id }) => id === FINAL_PHOTO_ID));
}

/**
 * Creates the demo shop through the public API. Its history ends when the shop was created, so a
 * later call generates the same records: it completes an interrupted run and changes nothing else.
 */
export async function seedDemoShop(
  apiUrl: string,
  options: DemoOptions = DEFAULT_OPTIONS,
): Promise<void> {
  const { client, member } = await signInOwner(apiUrl);
  if (await client.hasPhoto(FINAL_PHOTO_ID)) return;

  const accounts = await prepareAccounts(apiUrl, client, member.id);
  const { rows, photos } = generateDemoHistory(accounts, options);
  await pushRows(accounts, rows, options.seed);
  await uploadPhotos(client, photos);
}
