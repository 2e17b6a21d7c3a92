import { z } from 'zod';
import { findUnsafeInput } from '../../http/inputScan.js';
import type { Caller } from '../../middleware/authenticate.js';
import { rejectInvalid, type ConflictCode } from './outcomes.js';
import type { Row, ShopStore, SyncedTable } from './shopStore.js';
import type { Shop } from './shopWrite.js';

export const OPERATION_NAMES = ['create', 'update', 'delete'] as const;

export interface ChangeContext {
  store: ShopStore;
  shop: Shop;
  caller: Caller;
  deviceId: string;
  changeId: string;
  entityId: string;
  /** The change's `createdAt`, capped at `serverTime`. */
  changeTime: Date;
  serverTime: Date;
}

/** Nothing when the change is accepted. A rejection is thrown. */
type Outcome = ConflictCode | void;
type Apply<Arguments extends unknown[]> = (
  context: ChangeContext,
  ...parameters: Arguments
) => Outcome | Promise<Outcome>;

interface Operation {
  payloadSchema?: z.ZodType;
  apply: (context: ChangeContext, payload: unknown) => Promise<Outcome>;
}

export interface Entity extends Partial<Record<(typeof OPERATION_NAMES)[number], Operation>> {
  table: SyncedTable;
  /** Who may push changes of this entity. */
  access: 'member' | 'owner';
  /** Reads at once the rows that a push's changes will look up. The payloads are unvalidated. */
  preloadRows?: (store: ShopStore, payloads: unknown[]) => Promise<void>;
}

interface EntityDefinition<
  Table extends SyncedTable,
  CreateSchema extends z.ZodType,
  UpdateSchema extends z.ZodType,
> {
  table: Table;
  access: Entity['access'];
  preloadRows?: Entity['preloadRows'];
  /** Not called when the row exists. */
  create?: { payloadSchema: CreateSchema; apply: Apply<[payload: z.output<CreateSchema>]> };
  /** Called only for a row that exists and is not deleted, like `delete`. */
  update?: {
    payloadSchema: UpdateSchema;
    apply: Apply<[row: Row<Table>, payload: z.output<UpdateSchema>]>;
  };
  delete?: Apply<[row: Row<Table>]>;
}

/** Parses `value`, or rejects the change with the path of the first invalid field. */
export function parseChangeInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  path: string[],
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  return rejectInvalid(`${[...path, ...(issue?.path ?? [])].join('.')}: ${issue?.message}`);
}

function parsePayload<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const payload = parseChangeInput(schema, value, ['payload']);
  const fieldError = findUnsafeInput(payload, ['payload']);
  return fieldError ? rejectInvalid(`${fieldError.field}: ${fieldError.message}`) : payload;
}

/** An update without fields only asks for the server's copy of the rows that it names. */
const emptyPayloadSchema = z.strictObject({});

function isDeleted(row: object): boolean {
  return 'deletedAt' in row && row.deletedAt !== null;
}

/** Wraps an entity's own rules in the ones that all entities share. */
export function defineEntity<
  Table extends SyncedTable,
  CreateSchema extends z.ZodType,
  UpdateSchema extends z.ZodType,
>(definition: EntityDefinition<Table, CreateSchema, UpdateSchema>): Entity {
  const { table, access, preloadRows, create, update, delete: deleteRow } = definition;
  return {
    table,
    access,
    preloadRows,
    create: create && {
      payloadSchema: create.payloadSchema,
      async apply(context, input) {
        const payload = parsePayload(create.payloadSchema, input);
        if (await context.store.find(table, context.entityId)) return undefined;
        return create.apply(context, payload);
      },
    },
    update: update && {
      payloadSchema: update.payloadSchema,
      async apply(context, input) {
        if (emptyPayloadSchema.safeParse(input).success) return undefined;
        const payload = parsePayload(update.payloadSchema, input);
        const row = await context.store.get(table, context.entityId);
        return isDeleted(row) ? 'row_deleted' : update.apply(context, row, payload);
      },
    },
    delete: deleteRow && {
      async apply(context) {
        const row = await context.store.get(table, context.entityId);
        return isDeleted(row) ? undefined : deleteRow(context, row);
      },
    },
  };
}
