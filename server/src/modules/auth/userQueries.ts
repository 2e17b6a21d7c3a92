import type { SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { users } from '../../db/schema/index.js';

export type UserRow = typeof users.$inferSelect;

export async function findUser(db: Database, condition: SQL): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(condition);
  return user;
}
