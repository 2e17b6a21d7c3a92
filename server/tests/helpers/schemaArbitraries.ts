import fc from 'fast-check';

/** The JSON Schema keywords that openapi.json uses. */
export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  enum?: unknown[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  format?: string;
  pattern?: string;
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  minItems?: number;
}

export interface ArbitraryContext {
  components: Record<string, JsonSchema>;
  /** Ids of existing rows for a property, so that a request gets past its reference checks. */
  listIds(propertyName: string): string[];
}

const instantArbitrary = fc
  .date({ min: new Date(0), max: new Date('2999-12-31T23:59:59Z'), noInvalidDate: true })
  .map((date) => date.toISOString());

/** JSON text that `JSON.stringify` cannot produce, by the string that represents it in a value. */
const RAW_JSON = {
  $infinity: '1e999',
  $longInteger: '9'.repeat(400),
  $deepArray: '['.repeat(20_000) + ']'.repeat(20_000),
  $deepObject: '{"a":'.repeat(10_000) + '1' + '}'.repeat(10_000),
  $prototype: '{"__proto__":{"role":"owner"}}',
};

const INVALID_VALUES = [
  ...Object.keys(RAW_JSON),
  ...['a\0b', '\ud83e', '', ' ', 'x'.repeat(20_000), "'; drop table sales; --", 'constructor'],
  ...['0000-00-00', '2027-02-30', '9999-12-31T23:59:59Z', '1970-01-01T00:00:00+23:59'],
  ...[-1, 0.001, 2 ** 31, 2 ** 53, 1e308, null, true, [], [null], {}, { 'a\0': 1 }, undefined],
];

export function serializeJson(value: unknown): string {
  return Object.entries(RAW_JSON).reduce(
    (json, [marker, rawJson]) => json.replaceAll(`"${marker}"`, rawJson),
    JSON.stringify(value) ?? '',
  );
}

function createStringArbitrary(schema: JsonSchema, knownIds: string[]): fc.Arbitrary<string> {
  if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
  if (schema.format === 'date-time') return instantArbitrary;
  if (schema.format === 'date') return instantArbitrary.map((text) => text.slice(0, 10));
  if (schema.format === 'email') return fc.emailAddress();
  if (schema.format === 'uuid') {
    if (knownIds.length === 0) return fc.uuid();
    return fc.oneof({ weight: 9, arbitrary: fc.constantFrom(...knownIds) }, fc.uuid());
  }
  const { minLength, maxLength } = schema;
  return fc.oneof(fc.string({ minLength, maxLength, unit: 'binary' }), fc.emailAddress());
}

export function createValidArbitrary(
  schema: JsonSchema,
  context: ArbitraryContext,
  propertyName = '',
): fc.Arbitrary<unknown> {
  const createChild = (child: JsonSchema, name = propertyName): fc.Arbitrary<unknown> =>
    createValidArbitrary(child, context, name);
  const { type, minimum: min = -1e9, maximum: max = 1e9 } = schema;
  const alternatives =
    schema.anyOf ??
    schema.oneOf ??
    (Array.isArray(type) ? type.map((name) => ({ ...schema, type: name })) : undefined);

  if (schema.$ref) return createChild(context.components[schema.$ref.split('/').at(-1)!]!);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (alternatives) return fc.oneof(...alternatives.map((child) => createChild(child)));
  switch (type) {
    case 'object': {
      const entries = Object.entries(schema.properties ?? {});
      return fc.record(
        Object.fromEntries(entries.map(([name, child]) => [name, createChild(child, name)])),
        { requiredKeys: schema.required ?? [], noNullPrototype: true },
      );
    }
    case 'array':
      return fc.array(createChild(schema.items ?? {}), {
        minLength: schema.minItems,
        maxLength: 2,
      });
    case 'string':
      return createStringArbitrary(schema, context.listIds(propertyName));
    case 'integer':
    case 'number':
      // Zero and the fixtures' price make the amounts of a record add up now and then.
      return fc.oneof(
        fc.constantFrom(...[0, 10_000, min, max].filter((value) => value >= min && value <= max)),
        fc.bigInt(BigInt(min), BigInt(max)).map(Number),
      );
    case 'boolean':
      return fc.boolean();
    case undefined:
    default:
      return fc.constant(null);
  }
}

function listPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [[]];
  const childPaths = Object.entries(value).flatMap(([key, child]) =>
    listPaths(child).map((path) => [key, ...path]),
  );
  return [[], ...childPaths];
}

function replaceAtPath(value: unknown, [key, ...path]: string[], replacement: unknown): unknown {
  if (key === undefined) return replacement;
  const copy = structuredClone(value) as Record<string, unknown>;
  copy[key] = replaceAtPath(copy[key], path, replacement);
  return copy;
}

/** Half of the values are valid. In the others, one part is replaced or left out. */
export function addInvalidValues(validArbitrary: fc.Arbitrary<unknown>): fc.Arbitrary<unknown> {
  const invalidArbitrary = validArbitrary.chain((value) =>
    fc
      .tuple(fc.constantFrom(...listPaths(value)), fc.constantFrom<unknown>(...INVALID_VALUES))
      .map(([path, replacement]) => replaceAtPath(value, path, replacement)),
  );
  return fc.oneof(validArbitrary, invalidArbitrary);
}
