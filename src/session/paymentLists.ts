import { findDeviceContext } from '@/db/queries/device';
import { listUnsyncedPayments, type UnsyncedPayment } from '@/db/queries/unsyncedPayments';
import type { Db } from '@/db/localDatabase';
import type { Shop } from '@/db/schema';
import type { KeyValueStorage } from '@/platform/storage';

const STORAGE_KEY = 'paymentLists';

/** The unsynced payments of an erased database, kept so that an owner can enter them again. */
export interface PaymentList {
  deviceId: string;
  memberName: string;
  shop: Pick<Shop, 'name' | 'currency' | 'fractionDigits' | 'timeZone'>;
  payments: UnsyncedPayment[];
}

export async function readPaymentLists(storage: KeyValueStorage): Promise<PaymentList[]> {
  return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]') as PaymentList[];
}

async function readOtherLists(storage: KeyValueStorage, deviceId: string): Promise<PaymentList[]> {
  return (await readPaymentLists(storage)).filter((list) => list.deviceId !== deviceId);
}

/** Stores nothing when `db` has no unsynced payment. A repeated call replaces the device's list. */
export async function savePaymentList(storage: KeyValueStorage, db: Db): Promise<void> {
  const context = await findDeviceContext(db);
  const payments = await listUnsyncedPayments(db);
  if (!context || payments.length === 0) return;
  const { name, currency, fractionDigits, timeZone } = context.shop;
  const list: PaymentList = {
    deviceId: context.settings.deviceId,
    memberName: context.member.displayName,
    shop: { name, currency, fractionDigits, timeZone },
    payments,
  };
  const otherLists = await readOtherLists(storage, list.deviceId);
  await storage.setItem(STORAGE_KEY, JSON.stringify([...otherLists, list]));
}

export async function deletePaymentList(storage: KeyValueStorage, deviceId: string): Promise<void> {
  await storage.setItem(STORAGE_KEY, JSON.stringify(await readOtherLists(storage, deviceId)));
}
