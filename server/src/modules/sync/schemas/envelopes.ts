import { z } from 'zod';
import { cursorSchema } from '../cursor.js';
import { OPERATION_NAMES } from '../entity.js';
import { ENTITIES } from '../handlers/index.js';
import { changeResultSchema } from '../outcomes.js';
import { PULLED_TABLES } from '../pulledTables.js';
import { field, LIMITS } from './fields.js';
import { memberSchema } from './shops.js';

const DEFAULT_PAGE_ROW_COUNT = 2000;
const MAX_PAGE_ROW_COUNT = 5000;

const relatedRowsSchema = z
  .object(Object.fromEntries(Object.keys(PULLED_TABLES).map((key) => [key, field.idList])))
  .partial()
  .meta({
    id: 'RelatedRows',
    description: 'The rows that the change wrote on the device besides its own, by pull key.',
  });

/** A change whose payload has yet to be validated. */
export const changeHeaderSchema = z.object({
  id: field.id,
  entity: z.enum(Object.keys(ENTITIES)),
  entityId: field.id,
  op: z.enum(OPERATION_NAMES),
  payload: z.unknown().optional(),
  createdAt: field.instant,
  relatedRows: z.union([relatedRowsSchema, z.null()]).optional(),
});

const changeSchema = z
  .union(
    Object.entries(ENTITIES).flatMap(([entityName, entity]) =>
      OPERATION_NAMES.filter((op) => entity[op]).map((op) =>
        changeHeaderSchema.extend({
          entity: z.literal(entityName),
          op: z.literal(op),
          payload: entity[op]?.payloadSchema ?? changeHeaderSchema.shape.payload,
        }),
      ),
    ),
  )
  .meta({ id: 'Change' });

const uncheckedChangeSchema = z.looseObject({ id: z.string() }).meta({
  id: 'UncheckedChange',
  description: 'An element that has an id but is not a valid Change is rejected by itself.',
});

export const pushRequestSchema = z
  .object({
    deviceId: field.id,
    cursor: cursorSchema.nullish(),
    // The first option matches every element with an id, which leaves its validation to the push.
    changes: z.array(z.union([uncheckedChangeSchema, changeSchema])).max(LIMITS.pushChangeCount),
  })
  .meta({ id: 'PushRequest' });
export type PushRequest = z.output<typeof pushRequestSchema>;

export const pushResponseSchema = z
  .object({ results: z.array(changeResultSchema) })
  .meta({ id: 'PushResponse' });

export const pullQuerySchema = z.object({
  since: cursorSchema.optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_ROW_COUNT)
    .default(DEFAULT_PAGE_ROW_COUNT)
    .meta({ description: 'Rows per page. A page exceeds it rather than split a change.' }),
});
export type PullQuery = z.output<typeof pullQuerySchema>;

const pulledRowsSchema = z
  .object(
    Object.fromEntries(
      Object.entries(PULLED_TABLES).map(([key, { rowSchema }]) => [key, z.array(rowSchema)]),
    ),
  )
  .meta({ id: 'PulledRows' });

export const pullResponseSchema = z
  .object({
    cursor: cursorSchema,
    hasMore: z.boolean(),
    progressRatio: z.number().min(0).max(1),
    role: memberSchema.shape.role.meta({ description: 'The role for which `rows` was filtered.' }),
    serverTime: field.isoInstant,
    rows: pulledRowsSchema,
  })
  .meta({ id: 'PullResponse' });
export type PullResponse = z.output<typeof pullResponseSchema>;
