import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { sessions } from '../../db/schema/index.js';
import type { Caller } from '../../middleware/authenticate.js';

export async function recordSync({ db, clock }: AppContext, caller: Caller): Promise<void> {
  await db
    .update(sessions)
    .set({ lastSyncedAt: clock.now() })
    .where(eq(sessions.id, caller.sessionId));
}
