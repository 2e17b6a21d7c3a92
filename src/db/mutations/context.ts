import { eq, getTableName, sql } from 'drizzle-orm';
import { v7 as createTimeOrderedUuid } from 'uuid';

import type { ChangeInput, Entity, EntityWith, Payload, RelatedRows } from '@/api/types';
import { LIMITS } from '@/constants/limits';
import { getBusinessDate } from '@/domain/period';
import { getDenialReason, type Action } from '@/domain/plan';
import type { CoreAdapters } from '@/platform/adapters';

import { insertRows } from '../bulk';
import { appendChanges, type QueuedChange } from '../changeQueue';
import { AccessDeniedError, LimitExceededError, RowNotFoundError } from '../errors';
import type { Db, LocalDatabase } from '../localDatabase';
import { cachePreparedQuery } from '../prepared';
import { findDeviceContext, listLocations, resolveLocationId } from '../queries/device';
import { counters, deviceSettings, type CounterName, type Member, type Shop } from '../schema';
import { getEntityTable, type EntityTable } from '../syncedTables';

/** What a mutation works with. Everything that it writes commits or rolls back together. */
export interface MutationContext {
  db: Db;
  shop: Shop;
  member: Member;
  deviceId: string;
  registerCode: string;
  /** ISO instant, corrected by the server's clock and later than that of any earlier mutation. */
  now: string;
  businessDate: string;
  createId(): string;
  /** The location of this device. */
  getLocationId(): Promise<string>;
  /** Adds `amount` (default 1) to the counter and returns the new value. */
  incrementCounter(name: CounterName, amount?: number): Promise<number>;
  /** Throws AccessDeniedError. */
  assertAllowed(action: Action): void;

  /** Inserts `row` and queues it as the payload. */
  createRow<Name extends EntityWith<'create'>>(
    entity: Name,
    row: EntityTable<Name>['$inferInsert'] & Payload<Name, 'create'>,
    relatedRows?: RelatedRows,
  ): Promise<void>;
  /** Writes and queues `fields`. Pass only edited fields: the last write wins per field. */
  updateRow<Name extends EntityWith<'update'>>(
    entity: Name,
    id: string,
    fields: Partial<EntityTable<Name>['$inferInsert']> & Payload<Name, 'update'>,
    relatedRows?: RelatedRows,
  ): Promise<void>;
  /** Sets `deletedAt` and queues the delete. */
  deleteRow(entity: EntityWith<'delete'>, id: string, relatedRows?: RelatedRows): Promise<void>;
  /** Queues a change for rows that the mutation writes through `db` itself. */
  queueChange(change: ChangeInput): Promise<void>;
  /**
   * Queues many changes with a fixed number of statements. With `isBulk`, later changes overtake
   * them unless both name the same row, so other bulk changes must not refer to their rows.
   */
  queueChanges(changes: ChangeInput[], options?: { isBulk: boolean }): Promise<void>;
}

export type Mutation<Input, Result> = (context: MutationContext, input: Input) => Promise<Result>;

type UntypedChange = Pick<QueuedChange, 'entity' | 'entityId' | 'op'> &
  Partial<Pick<QueuedChange, 'payload' | 'relatedRows'>>;

const UUID_BYTE_COUNT = 16;

/** Throws LimitExceededError when `value` is above the named limit. */
export function assertWithinLimit(limitName: keyof typeof LIMITS, value: number): void {
  if (value > LIMITS[limitName]) throw new LimitExceededError(limitName, LIMITS[limitName], value);
}

function getLatestTime(timeMs: number, floor: string | null, marginMs = 0): Date {
  return new Date(floor === null ? timeMs : Math.max(timeMs, Date.parse(floor) + marginMs));
}

const getIncrementQuery = cachePreparedQuery((db) =>
  db
    .insert(counters)
    .values({ name: sql.placeholder('name'), value: sql.placeholder('amount') })
    .onConflictDoUpdate({
      target: counters.name,
      set: { value: sql`${counters.value} + excluded.value` },
    })
    .returning({ value: counters.value })
    .prepare(),
);

const getRecordMutationTimeQuery = cachePreparedQuery((db) =>
  db
    .update(deviceSettings)
    .set({ lastMutationAt: sql`${sql.placeholder('now')}` })
    .prepare(),
);

async function createMutationContext(
  db: Db,
  { clock, random }: Pick<CoreAdapters, 'clock' | 'random'>,
): Promise<MutationContext> {
  const deviceContext = await findDeviceContext(db);
  if (!deviceContext?.settings.registerCode) {
    throw new Error('a mutation needs the shop, member and register code of the first sync');
  }
  const { settings, shop, member } = deviceContext;
  const correctedTimeMs = clock.now().getTime() + settings.clockOffsetMs;
  const now = getLatestTime(correctedTimeMs, settings.lastMutationAt, 1).toISOString();
  // `now` stays ahead after a clock that ran fast was corrected; the date and plan must not.
  const wallTime = getLatestTime(correctedTimeMs, settings.lastSyncedAt);

  // Time-ordered ids share their index pages. With random ones, a batch writes a page per change.
  const createChangeId = (): string =>
    createTimeOrderedUuid({ msecs: Date.parse(now), random: random.getBytes(UUID_BYTE_COUNT) });

  const queueChanges = (changes: UntypedChange[], { isBulk } = { isBulk: false }): Promise<void> =>
    appendChanges(
      db,
      changes.map(({ payload = {}, relatedRows = {}, ...target }) => ({
        ...target,
        id: createChangeId(),
        createdAt: now,
        payload,
        relatedRows,
        isBulk,
      })),
    );

  async function setFields(entity: Entity, id: string, fields: object): Promise<void> {
    const table = getEntityTable(entity);
    const rows = await db
      .update(table)
      .set(fields)
      .where(eq(table.id, id))
      .returning({ id: table.id });
    if (rows.length === 0) throw new RowNotFoundError(getTableName(table), id);
  }

  return {
    db,
    shop,
    member,
    deviceId: settings.deviceId,
    registerCode: deviceContext.settings.registerCode,
    now,
    businessDate: getBusinessDate(wallTime, shop.timeZone),
    createId: () => random.createUuid(),

    async getLocationId() {
      const locationId = resolveLocationId(settings.locationId, await listLocations(db));
      if (locationId === null) throw new Error(`device ${settings.deviceId} has no location`);
      return locationId;
    },

    async incrementCounter(name, amount = 1) {
      const { value } = await getIncrementQuery(db).get({ name, amount });
      return value;
    },

    assertAllowed(action) {
      const reason = getDenialReason(action, { shop, member }, wallTime);
      if (reason !== null) throw new AccessDeniedError(action, reason);
    },

    async createRow(entity, row, relatedRows) {
      await insertRows(db, getEntityTable(entity), [row]);
      await queueChanges([{ entity, entityId: row.id, op: 'create', payload: row, relatedRows }]);
    },

    async updateRow(entity, entityId, fields, relatedRows) {
      if (Object.values(fields).every((value) => value === undefined)) return;
      await setFields(entity, entityId, fields);
      await queueChanges([{ entity, entityId, op: 'update', payload: fields, relatedRows }]);
    },

    async deleteRow(entity, entityId, relatedRows) {
      await setFields(entity, entityId, { deletedAt: now });
      await queueChanges([{ entity, entityId, op: 'delete', relatedRows }]);
    },

    queueChange: (change) => queueChanges([change]),
    queueChanges,
  };
}

export function runMutation<Result>(
  database: LocalDatabase,
  adapters: Pick<CoreAdapters, 'clock' | 'random'>,
  mutation: (context: MutationContext) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (db) => {
    const context = await createMutationContext(db, adapters);
    const result = await mutation(context);
    await getRecordMutationTimeQuery(db).run({ now: context.now });
    return result;
  });
}
