import type { Database } from '@/platform/database';

import { runInTransaction } from './localDatabase';
import migrations from './migrations/bundle.json';

/** Applies each missing migration in its own transaction. `user_version` counts applied ones. */
export async function migrateDatabase(connection: Database): Promise<void> {
  const [versionRow] = await connection.query('pragma user_version');
  const appliedCount = Number(versionRow?.[0]);

  for (const [index, { lines }] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runInTransaction(connection, async () => {
      await connection.executeScript(lines.join('\n'));
      await connection.executeScript(`pragma user_version = ${index + 1}`);
    });
  }
}
