import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { TestMember } from './accounts.js';
import type { TestChange } from './changes.js';

export type WireRow = { id: string } & Record<string, unknown>;
export type WireRows = Record<string, WireRow[]>;

export interface TestResult {
  changeId: string;
  outcome: string;
  httpStatus: number;
  code?: string;
  detail?: string;
}

/** Sends a push. A change without `createdAt` is made at the server's current time. */
export function sendPush(member: TestMember, changes: object[], cursor?: string) {
  const createdAt = member.server.clock.now().toISOString();
  return member.client.post('/sync/push').send({
    deviceId: member.deviceId,
    cursor,
    changes: changes.map((change) => ({ createdAt, ...change })),
  });
}

export async function pushChanges(member: TestMember, changes: object[], cursor?: string) {
  const { body } = await sendPush(member, changes, cursor).expect(200);
  return body.results as TestResult[];
}

/** Returns `accepted`, or the outcome with its code, such as `conflict row_in_use`. */
export function formatResult({ outcome, code }: TestResult) {
  return code ? `${outcome} ${code}` : outcome;
}

export async function pushChange(member: TestMember, change: object) {
  return (await pushChanges(member, [change])).map(formatResult).join();
}

/** Pushes a change that sets up a test, and returns the id of its row. */
export async function pushAccepted(member: TestMember, change: TestChange) {
  expect(await pushChanges(member, [change])).toEqual([
    { changeId: change.id, outcome: 'accepted', httpStatus: 200 },
  ]);
  return change.entityId;
}

export async function pullPage(member: TestMember, since?: string, limit?: number) {
  const { body } = await member.client.get('/sync/pull').query({ since, limit }).expect(200);
  return body as { cursor: string; hasMore: boolean; progressRatio: number; rows: WireRows };
}

async function pullAllPages(member: TestMember, since?: string) {
  let page = await pullPage(member, since);
  const pages = [page];
  while (page.hasMore) {
    page = await pullPage(member, page.cursor);
    pages.push(page);
  }
  return { pages, cursor: page.cursor };
}

export async function pullCursor(member: TestMember) {
  return (await pullAllPages(member)).cursor;
}

export async function pullRows(member: TestMember, key: string, since?: string) {
  const { pages } = await pullAllPages(member, since);
  return pages.flatMap(({ rows }) => rows[key] ?? []);
}

export async function pullRow(member: TestMember, key: string, id: string) {
  return (await pullRows(member, key)).find((row) => row.id === id);
}

export async function subscribeToPlan(owner: TestMember, plan: 'single' | 'network') {
  await owner.client.post('/subscription/verify').send({ plan, receipt: randomUUID() }).expect(200);
}
