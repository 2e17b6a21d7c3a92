import { discardOrphanedChanges, runAction } from './actions/runAction';
import { backUpShop } from './backup';
import { changePartnerRole, changePlan, EVENTS } from './events';
import { assertInvariants } from './invariants';
import { setUpShop } from './setUpShop';
import type { Simulation } from './Simulation';

const STEP_COUNT = 100;
const MAX_STEP_DURATION_MS = 60_000;
const TIME_STEP_PROBABILITY = 0.2;

/** Each kind is repeated by its weight. A kill is also one of the events, where it is too rare. */
const STEP_KINDS = (
  [
    ['action', 11],
    ['sync', 5],
    ['event', 3],
    ['kill', 1],
  ] as const
).flatMap(([kind, weight]) => Array.from({ length: weight }, () => kind));

async function runStep(simulation: Simulation): Promise<void> {
  const { random, devices } = simulation;
  if (random.nextBoolean(TIME_STEP_PROBABILITY)) {
    simulation.advanceTime(random.nextInteger(1, MAX_STEP_DURATION_MS));
  }
  const device = random.pickElement(devices);
  if (!device.isRunning) return;
  const kind = random.pickElement(STEP_KINDS);
  if (kind === 'action') return runAction(simulation, device);
  if (kind === 'sync') {
    simulation.logEvent('sync', device.name);
    return device.attemptSync();
  }
  const name = kind === 'kill' ? 'kill scheduled' : random.pickElement(Object.keys(EVENTS));
  simulation.logEvent(name, device.name);
  await EVENTS[name]!(simulation, device);
}

async function recoverDevices({ devices }: Simulation): Promise<void> {
  for (const device of devices) await device.recover();
}

async function runFaultySteps(simulation: Simulation): Promise<void> {
  const concurrentErrors: unknown[] = [];
  // The error is kept aside, since the request in flight would report it as a network error.
  simulation.runConcurrentStep = () =>
    runStep(simulation).catch((error: unknown) => void concurrentErrors.push(error));

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    simulation.areFaultsEnabled = true;
    await runStep(simulation);
    simulation.areFaultsEnabled = false;
    if (concurrentErrors.length > 0) throw concurrentErrors[0];
    await recoverDevices(simulation);
  }
}

/** Syncs every device in turn, until a round applies no change. */
async function syncUntilIdle({ devices, postgres, shopId }: Simulation): Promise<void> {
  const countAppliedChanges = async (): Promise<number | null> =>
    (await postgres.query('select from applied_changes where shop_id = $1', [shopId])).rowCount;
  let appliedCount = await countAppliedChanges();
  for (;;) {
    for (const device of devices) await device.sync();
    const previousCount = appliedCount;
    appliedCount = await countAppliedChanges();
    if (appliedCount === previousCount) return;
  }
}

/** Ends all faults, lifts the limits of plan and role, and empties the queues. */
async function stopFaultsAndSync(simulation: Simulation): Promise<void> {
  const { devices } = simulation;
  await recoverDevices(simulation);
  for (const device of devices) {
    device.killSwitch.reset();
    device.adapters.network.setOnline(true);
    // A delayed refresh may have ended the session, which only a request reveals.
    await device.attemptSync();
    await device.recover();
  }
  await changePlan(simulation, 'network');
  await changePartnerRole(simulation, 'owner');

  await syncUntilIdle(simulation);
  if (devices.every(({ status }) => status.rejectedChangeCount === 0)) return;
  for (const device of devices) await discardOrphanedChanges(device);
  await syncUntilIdle(simulation);
}

/** Rejects when an invariant is violated, or a device meets an error that no fault explains. */
export async function runSeed(simulation: Simulation): Promise<void> {
  try {
    await setUpShop(simulation);
    await backUpShop(simulation);
    await runFaultySteps(simulation);
    await stopFaultsAndSync(simulation);
    await assertInvariants(simulation);
  } finally {
    for (const device of simulation.devices) await device.dispose();
  }
}
