// Ways to spoil a request, drawn from its route's schema.
import fc from 'fast-check';
import { z } from 'zod';

const ODD_TEXTS = [
  ...['', ' ', '\0', '\ud800', '\r\nbcc: a@example.org', '\u202e', '\u0301', '%', '\\', '{"}', 'null', 'NaN', '-1'],
  ...['__proto__', 'constructor', "'; drop table users; --", '<script>', '=1+1', '🍺'.repeat(100), 'ﷺ'.repeat(100)],
  ...['x'.repeat(101), 'x '.repeat(1500), 'Europe/London', '+01:00', '#00ff00', 'a@example.org'],
];
const ODD_NUMBERS = [0, -1, 0.5, 2.3, 5, 11, 101, 501, 1000, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308, 5e-324];
const ODD_DAYS = ['0000-01-01', '1900-01-01', '2024-02-29', '2025-02-30', '2999-12-31', '9999-12-31'];
const ODD_CLOCKS = ['', 'T00:00:00+23:59', 'T23:59:59.999999999-12:00', 'T20:00Z', 'T23:59:60Z', 'T24:00:00Z'];

const text = fc.oneof({ arbitrary: fc.constantFrom(...ODD_TEXTS), weight: 3 }, fc.string({ unit: 'binary' }));
const number = fc.constantFrom(...ODD_NUMBERS);
const day = fc.constantFrom(...ODD_DAYS);
const time = fc.tuple(day, fc.constantFrom(...ODD_CLOCKS)).map((parts) => parts.join(''));

/** Of the type that a JSON schema asks for, so that it gets past the first check. */
function ofType(schema, id) {
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((choice) => ofType(choice, id)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.items) return fc.array(ofType(schema.items, id), { maxLength: 4 });
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([name, field]) => [name, ofType(field, id)]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [], noNullPrototype: true });
  }
  const byFormat = { uuid: id, date: day, 'date-time': time };
  const byType = { string: byFormat[schema.format] ?? text, number, integer: number, boolean: fc.boolean() };
  if (!schema.type) return fc.oneof(id, time, ...Object.values(byType));
  return fc.oneof(...[schema.type].flat().map((type) => byType[type] ?? fc.constant(null)));
}

/** `[path, schema]` for each field that the value has or could have, and for the first item of each of its lists. */
function placesIn(value, schema = {}, path) {
  if (typeof value !== 'object' || value === null || value instanceof FormData) return [];
  const schemas = Array.isArray(value) ? { 0: schema.items } : { ...schema.properties };
  const keys = Array.isArray(value) ? [0] : Object.keys({ ...value, ...schemas });
  return keys.flatMap((key) => [[[...path, key], schemas[key]], ...placesIn(value[key], schemas[key], [...path, key])]);
}

const jsonSchemaOf = (shape) => (shape ? z.toJSONSchema(shape, { io: 'input', unrepresentable: 'any' }) : {});

/** An arbitrary `{path, value}` for each place in a route's sample. `id` is the arbitrary that ids come from. */
export function oddChanges({ method, schema }, { at, query, body }, id) {
  const { properties = {}, additionalProperties } = jsonSchemaOf(schema.params);
  const places = [
    ...at.map((_, index) => [['at', index], Object.values(properties)[index] ?? additionalProperties]),
    ...placesIn(query, jsonSchemaOf(schema.querystring), ['query']),
    ...(method === 'GET' ? [] : [[['body'], jsonSchemaOf(schema.body)]]),
    ...placesIn(body, jsonSchemaOf(schema.body), ['body']),
  ];
  const wrong = fc.oneof(text, number, fc.constantFrom(undefined, null, true, [], {}, [null], [[]], { length: 1e9 }));
  const valueFor = (field = {}) => fc.oneof({ arbitrary: ofType(field, id), weight: 2 }, wrong);
  return places.map(([path, field]) => valueFor(field).map((value) => ({ path, value })));
}

/** A copy with the change made, unless an earlier change has taken its place away. */
export function withChange(whole, { path: [key, ...deeper], value }) {
  if (typeof whole !== 'object' || whole === null) return whole;
  const part = deeper.length > 0 ? withChange(whole[key], { path: deeper, value }) : value;
  return Object.assign(Array.isArray(whole) ? [] : {}, whole, { [key]: part });
}
