import type { components, paths } from './schema';

export type Schemas = components['schemas'];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type RequestBody<
  Path extends keyof paths,
  Verb extends Method = 'post',
> = paths[Path][Verb] extends { requestBody?: infer Message }
  ? JsonContent<NonNullable<Message>>
  : never;

export type ResponseBody<
  Path extends keyof paths,
  Verb extends Method = 'post',
> = paths[Path][Verb] extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export type AuthSession = Schemas['AuthSession'];

export type PullPage = ResponseBody<'/sync/pull', 'get'>;
export type TableKey = keyof PullPage['rows'];
export type PulledRow<Key extends TableKey> = NonNullable<PullPage['rows'][Key]>[number];

export type ChangeResult = ResponseBody<'/sync/push'>['results'][number];
export type ChangeCode = NonNullable<ChangeResult['code']>;

type Change = Extract<RequestBody<'/sync/push'>['changes'][number], { entity: string }>;

export type Entity = Change['entity'];
export type Operation = Change['op'];
export type EntityWith<Op extends Operation> = Extract<Change, { op: Op }>['entity'];
export type Payload<Name extends Entity, Op extends Operation> = NonNullable<
  Extract<Change, { entity: Name; op: Op }>['payload']
>;

/** The ids, by table, of the rows that a change writes on the device besides its own. */
export type RelatedRows = Partial<Record<TableKey, string[]>>;

type OmitFromEach<Union, Key extends PropertyKey> = Union extends unknown
  ? Omit<Union, Key>
  : never;

/** A change as a mutation queues it. */
export type ChangeInput = OmitFromEach<Change, 'id' | 'createdAt' | 'relatedRows'> & {
  payload?: Record<string, unknown>;
  relatedRows?: RelatedRows;
};

/** A change as the queue stores it; its payload was type-checked as a ChangeInput. */
export interface StoredChange {
  id: string;
  entity: Entity;
  entityId: string;
  op: Operation;
  payload: Record<string, unknown>;
  relatedRows: RelatedRows;
  createdAt: string;
}
