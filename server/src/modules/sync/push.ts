import pg from 'pg';
import type { AppContext } from '../../context.js';
import { runClientTransaction } from '../../db/client.js';
import { appliedChanges } from '../../db/schema/index.js';
import type { Caller } from '../../middleware/authenticate.js';
import { notifyRowsChanged } from '../live/channel.js';
import { applyChange, parseChange, rejectChange, type Change, type PushContext } from './change.js';
import { parseCursorVersion } from './cursor.js';
import { ChangeRejection, type ChangeResult } from './outcomes.js';
import type { PushRequest } from './schemas/envelopes.js';
import { ShopStore, type SyncedTable } from './shopStore.js';

/** SQLSTATE classes that a change's own values cause: data exception and constraint violation. */
const INVALID_DATA_SQLSTATE = /^2[23]/;

function toRejection(error: unknown): ChangeRejection | undefined {
  if (error instanceof ChangeRejection) return error;
  if (error instanceof pg.DatabaseError && INVALID_DATA_SQLSTATE.test(error.code ?? '')) {
    const detail = error.constraint ? `violates ${error.constraint}` : error.message;
    return new ChangeRejection('invalid_change', `payload: ${detail}`);
  }
  return undefined;
}

/** Reads ahead the rows that the changes will need, so that they need few statements of their own. */
async function preloadRows(store: ShopStore, changes: Change[]): Promise<void> {
  const changeIds = changes.map(({ header }) => header.id);
  const idsByTable = new Map<SyncedTable, string[]>([[appliedChanges, changeIds]]);
  for (const [table, ids] of changes.flatMap(({ namedRows }) => namedRows)) {
    idsByTable.set(table, (idsByTable.get(table) ?? []).concat(ids));
  }
  await store.preloadIds(idsByTable);

  for (const entity of new Set(changes.map((change) => change.entity))) {
    const entityChanges = changes.filter((change) => change.entity === entity);
    await entity.preloadRows?.(
      store,
      entityChanges.map(({ header }) => header.payload),
    );
  }
}

/** Throws when a change fails after it has written to the store, or when the database refuses. */
async function applyAndFlush(push: PushContext, changes: Change[]): Promise<ChangeResult[]> {
  const { store } = push;
  await preloadRows(store, changes);
  const results: ChangeResult[] = [];
  for (const change of changes) {
    const writeCount = store.writeCount;
    try {
      results.push(await applyChange(push, change));
    } catch (error) {
      if (!(error instanceof ChangeRejection) || store.writeCount > writeCount) throw error;
      results.push(await rejectChange(push, change, error));
    }
  }
  await store.flush();
  return results;
}

/**
 * Applies the changes in order under one savepoint. When that fails, rolls back and applies each
 * half by itself, until the invalid change is alone. COMMIT releases the savepoints.
 */
async function applyBatch(
  client: pg.ClientBase,
  push: PushContext,
  changes: Change[],
): Promise<ChangeResult[]> {
  const [firstChange] = changes;
  if (!firstChange) return [];

  await client.query('SAVEPOINT batch');
  try {
    return await applyAndFlush(push, changes);
  } catch (error) {
    const rejection = toRejection(error);
    if (!rejection) throw error;
    await client.query('ROLLBACK TO batch; RELEASE batch');
    push.store.discard();

    if (changes.length === 1) {
      const result = await rejectChange(push, firstChange, rejection);
      await push.store.flush();
      return [result];
    }
    const middleIndex = Math.floor(changes.length / 2);
    return [
      ...(await applyBatch(client, push, changes.slice(0, middleIndex))),
      ...(await applyBatch(client, push, changes.slice(middleIndex))),
    ];
  }
}

export async function pushChanges(
  { db, clock }: AppContext,
  caller: Caller,
  { deviceId, cursor, changes: inputs }: PushRequest,
): Promise<ChangeResult[]> {
  const applyInTransaction = (mode: 'optimistic' | 'savepoints'): Promise<ChangeResult[]> =>
    runClientTransaction(db, 'READ WRITE', async (client) => {
      const store = new ShopStore(client, caller.shopId);
      const shop = await store.lockShop();
      const cursorVersion = parseCursorVersion(cursor, shop);
      const push = { store, caller, deviceId, cursorVersion, serverTime: clock.now() };

      const entries = inputs.map((input, index) =>
        parseChange(input, shop.lastVersion + index + 1),
      );
      const changes = entries.filter((entry) => 'header' in entry);
      const changeResults = await (mode === 'optimistic'
        ? applyAndFlush(push, changes)
        : applyBatch(client, push, changes));
      return entries.flatMap((entry) =>
        'header' in entry ? (changeResults.shift() ?? []) : entry,
      );
    });

  // Few pushes need a savepoint, which costs a round trip and a subtransaction.
  const results = await applyInTransaction('optimistic').catch((error: unknown) => {
    if (!toRejection(error)) throw error;
    return applyInTransaction('savepoints');
  });

  // A rejection is not announced: its retry follows a pull, so announcing it would loop.
  if (results.some(({ outcome }) => outcome !== 'rejected')) {
    await notifyRowsChanged(db, caller.shopId);
  }
  return results;
}
