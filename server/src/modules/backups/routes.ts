import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { field } from '../sync/schemas/fields.js';
import { findLatestRun } from './backup.js';
import { BACKUP_RETENTION_DAYS } from './backupDirectory.js';

const backupStatusSchema = z
  .object({
    lastSucceededAt: field.isoInstant.nullable(),
    lastFailedAt: field.isoInstant.nullable().describe('Null unless the latest run failed.'),
    retentionDays: z.int(),
  })
  .meta({ id: 'BackupStatus' });

export const backupRoutes = [
  defineRoute({
    method: 'get',
    path: '/backups/status',
    operationId: 'getBackupStatus',
    summary: 'Read when the server was last backed up, and whether the latest run failed',
    access: 'member',
    response: backupStatusSchema,
    async handler({ context: { db } }) {
      const lastSuccess = await findLatestRun(db, 'succeeded');
      const lastRun = await findLatestRun(db);
      return {
        lastSucceededAt: lastSuccess?.startedAt.toISOString() ?? null,
        lastFailedAt: lastRun?.status === 'failed' ? lastRun.startedAt.toISOString() : null,
        retentionDays: BACKUP_RETENTION_DAYS,
      };
    },
  }),
];
