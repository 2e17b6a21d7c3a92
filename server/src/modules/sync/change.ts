import type { z } from 'zod';
import { appliedChanges, shops } from '../../db/schema/index.js';
import { parseChangeInput, type ChangeContext, type Entity } from './entity.js';
import { ENTITIES } from './handlers/index.js';
import {
  ChangeRejection,
  conflictCodeSchema,
  createAppliedResult,
  rejectInvalid,
  type ChangeResult,
} from './outcomes.js';
import { assertChangePermitted } from './permissions.js';
import { PULLED_TABLES } from './pulledTables.js';
import { changeHeaderSchema } from './schemas/envelopes.js';
import type { SyncedTable } from './shopStore.js';

export interface PushContext extends Pick<
  ChangeContext,
  'store' | 'caller' | 'deviceId' | 'serverTime'
> {
  /** The version up to which the device has pulled. */
  cursorVersion: number;
}

export interface Change {
  header: z.output<typeof changeHeaderSchema>;
  entity: Entity;
  /** The id as the device sent it, for the result. */
  changeId: string;
  /** The version that the change gives to the rows that it writes or names. */
  version: number;
  namedRows: [SyncedTable, string[]][];
}

/** Returns the result of a rejection when the change's header is invalid. */
export function parseChange(input: { id: string }, version: number): Change | ChangeResult {
  try {
    const header = parseChangeInput(changeHeaderSchema, input, []);
    const entity = ENTITIES[header.entity] ?? rejectInvalid(`entity: ${header.entity} is unknown`);
    const namedRows: Change['namedRows'] = [[entity.table, [header.entityId]]];
    for (const [key, ids] of Object.entries(header.relatedRows ?? {})) {
      const table = PULLED_TABLES[key]?.table;
      if (table && ids) namedRows.push([table, ids]);
    }
    return { header, entity, changeId: input.id, version, namedRows };
  } catch (error) {
    if (error instanceof ChangeRejection) return error.toResult(input.id);
    throw error;
  }
}

/**
 * The device skipped the named rows in its pulls while the change was pending. A new version
 * makes it pull them again, which is also how a device whose edit lost gets the server's copy.
 */
async function renewNamedRows({ store }: PushContext, change: Change): Promise<void> {
  store.version = change.version;
  for (const [table, ids] of change.namedRows) {
    for (const row of await store.findMany(table, ids)) {
      if (row.version < change.version) store.update(table, row.id, {});
    }
  }
}

/** Applies the change to the store, or throws a ChangeRejection. */
export async function applyChange(push: PushContext, change: Change): Promise<ChangeResult> {
  const { store, caller, deviceId, serverTime } = push;
  const { header, entity, changeId } = change;

  const appliedChange = await store.find(appliedChanges, header.id);
  if (appliedChange) {
    // A device that has not pulled past the first delivery will get the rows without a renewal.
    if (push.cursorVersion >= appliedChange.version) await renewNamedRows(push, change);
    const { data: conflictCode } = conflictCodeSchema.safeParse(appliedChange.conflictCode);
    return createAppliedResult(changeId, conflictCode);
  }

  const context: ChangeContext = {
    store,
    caller,
    deviceId,
    serverTime,
    shop: await store.get(shops, store.shopId),
    changeId: header.id,
    entityId: header.entityId,
    changeTime: header.createdAt < serverTime ? header.createdAt : serverTime,
  };
  assertChangePermitted(context, header.entity, entity);
  const operation =
    entity[header.op] ?? rejectInvalid(`op: entity ${header.entity} has no ${header.op}`);

  store.version = change.version;
  const conflictCode = (await operation.apply(context, header.payload)) ?? undefined;
  store.insert(appliedChanges, { id: header.id, conflictCode });
  await renewNamedRows(push, change);
  return createAppliedResult(changeId, conflictCode);
}

/** A rejection is not recorded, so that the device can retry the change. */
export async function rejectChange(
  push: PushContext,
  change: Change,
  rejection: ChangeRejection,
): Promise<ChangeResult> {
  if (!push.caller.removedAt) await renewNamedRows(push, change);
  return rejection.toResult(change.changeId);
}
