import type { SqlValue } from '@/platform/database';

export type DatabaseCommand = { name: string } & (
  | { type: 'open' | 'close' | 'delete' }
  | { type: 'script'; sql: string }
  | { type: 'query'; sql: string; params: readonly SqlValue[] }
);

export type DatabaseReply = { rows: SqlValue[][] } | { errorMessage: string };
