import { canDiscardChange, discardChange, dismissConflicts } from '@/db/mutations/changes';
import { setDeviceLocation } from '@/db/mutations/device';
import { listChanges } from '@/db/queries/changes';

import type { Journal } from '../journal';
import type { SimulatedDevice } from '../SimulatedDevice';
import type { Simulation } from '../Simulation';
import { NoRowError, pickId, type Action, type ActionContext } from './ActionContext';
import { CONSIGNMENT_ACTIONS } from './consignment';
import { INVENTORY_ACTIONS } from './inventory';
import { SALE_ACTIONS } from './sales';

const QUEUE_ACTIONS: Record<string, Action> = {
  discardChange: {
    weight: 5,
    async run(context) {
      const changes = (await listChanges(context.db, 'rejected')).rows.filter(canDiscardChange);
      if (changes.length === 0) throw new NoRowError('no change can be discarded');
      const { id, op, entityId } = context.random.pickElement(changes);
      await discardChange(context, id);
      if (op === 'create') context.onCommit(({ discardedIds }) => discardedIds.add(entityId));
    },
  },
  dismissConflicts: {
    async run(context) {
      const changeIds = (await listChanges(context.db, 'conflict')).rows.map(({ id }) => id);
      await dismissConflicts(context, changeIds);
    },
  },
};

const WEIGHTED_ACTIONS = Object.entries({
  ...INVENTORY_ACTIONS,
  ...SALE_ACTIONS,
  ...CONSIGNMENT_ACTIONS,
  ...QUEUE_ACTIONS,
}).flatMap(([name, action]) =>
  Array.from({ length: action.weight ?? 1 }, () => ({ name, action })),
);

/** The errors with which a mutation refuses an action, as it would for a user. */
const REFUSAL_NAMES = [
  'AccessDeniedError',
  'BarcodeTakenError',
  'CartChangedError',
  'ConsignorInUseError',
  'ContractItemsError',
  'DuplicateNameError',
  'ItemStatusError',
  'LineSettledError',
  'NoRowError',
  'PayoutChangedError',
  'RegisterStateError',
  'RowInUseError',
  'RowNotFoundError',
];

const MAX_ATTEMPT_COUNT = 4;

/** Runs a random action in one transaction. Resolves to false when the mutation refuses it. */
async function attemptAction(simulation: Simulation, device: SimulatedDevice): Promise<boolean> {
  const { random, journal } = simulation;
  const { name, action } = random.pickElement(WEIGHTED_ACTIONS);
  const records: ((journal: Journal) => void)[] = [];
  const onCommit: ActionContext['onCommit'] = (record) => records.push(record);
  try {
    await device.session.mutate(async (mutationContext) => {
      const context = { ...mutationContext, random, onCommit };
      if (await chooseMissingLocation(context)) return;
      await action.run(context);
      onCommit(() => simulation.logEvent(name, device.name));
    });
  } catch (error) {
    if (error instanceof Error && REFUSAL_NAMES.includes(error.name)) return false;
    throw error;
  }
  for (const record of records) record(journal);
  return true;
}

export function runAction(simulation: Simulation, device: SimulatedDevice): Promise<void> {
  return device.tolerateFaults(async () => {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      if (await attemptAction(simulation, device)) return;
    }
  });
}

/** The app asks for a location when this device's was deleted. Resolves to whether it did. */
async function chooseMissingLocation(context: ActionContext): Promise<boolean> {
  if (await context.getLocationId().catch(() => null)) return false;
  await setDeviceLocation(context, await pickId(context, 'locations'));
  return true;
}

/** Discards the changes that refer to a row whose own creation was discarded. */
export async function discardOrphanedChanges(device: SimulatedDevice): Promise<void> {
  for (;;) {
    const change = (await listChanges(device.db, 'rejected')).rows.find(
      (candidate) => candidate.code === 'unknown_reference' && canDiscardChange(candidate),
    );
    if (!change) return;
    await device.mutate(discardChange, change.id);
  }
}
