import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

const MAX_STATEMENT_COUNT = 100;

/** Least-recently-used prepared statements. A hit saves the native prepare and finalize calls. */
export class StatementCache {
  private readonly statements = new Map<string, SQLiteStatement>();

  constructor(private readonly connection: SQLiteDatabase) {}

  async runStatement<Result>(
    sql: string,
    execute: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    const statement = this.statements.get(sql) ?? (await this.connection.prepareAsync(sql));
    this.statements.delete(sql);
    let result: Result;
    try {
      result = await execute(statement);
    } catch (error) {
      // sqlite3_finalize frees a failed statement and reports the same error again.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
    this.statements.set(sql, statement);
    await this.evictStatements(MAX_STATEMENT_COUNT);
    return result;
  }

  finalizeAll(): Promise<void> {
    return this.evictStatements(0);
  }

  private async evictStatements(retainedCount: number): Promise<void> {
    for (const [sql, statement] of this.statements) {
      if (this.statements.size <= retainedCount) return;
      this.statements.delete(sql);
      await statement.finalizeAsync();
    }
  }
}
