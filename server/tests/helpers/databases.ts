import { randomBytes } from 'node:crypto';
import {
  getDatabaseName,
  getDevDatabaseUrl,
  replaceDatabaseName,
  runMaintenanceQuery,
} from '../../dev/database.js';

/** Creates a database with a unique name, empty or as a copy of `templateUrl`. */
export async function createTestDatabase(templateUrl?: string) {
  const databaseName = `relot_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await runMaintenanceQuery(
    databaseUrl,
    `create database ${databaseName} template ${templateName}`,
  );
  return databaseUrl;
}

export async function dropTestDatabase(databaseUrl: string) {
  const databaseName = getDatabaseName(databaseUrl);
  await runMaintenanceQuery(databaseUrl, `drop database ${databaseName} with (force)`);
}
