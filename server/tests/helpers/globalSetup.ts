import type { TestProject } from 'vitest/node';
import { createDatabase } from '../../src/db/client.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { createTestDatabase, dropTestDatabase } from './databases.js';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateUrl = await createTestDatabase();
  const db = createDatabase(templateUrl);
  await migrateDatabase(db);
  await db.$client.end();
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropTestDatabase(templateUrl);
}
