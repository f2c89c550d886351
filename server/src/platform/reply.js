import mapValues from 'lodash/mapValues.js';

const LEAF = Symbol('leaf');
const leaf = schema => ({ [LEAF]: schema });

// A reply's shape is one of these, an object of shapes, or `[shape]` for an array. Any value may be null.
export const text = leaf({ type: 'string', nullable: true });
export const number = leaf({ type: 'number', nullable: true });
export const bool = leaf({ type: 'boolean', nullable: true });
export const time = leaf({ type: 'string', format: 'date-time', nullable: true });
/** JSON that is sent whole, such as a map of stat values. */
export const json = leaf({});

export const pageOf = item => ({ items: [item], next: text });

/** The JSON Schema by which Fastify writes a reply. Fields that the shape does not list are left out. */
export function toJsonSchema(shape) {
  if (shape[LEAF]) return { ...shape[LEAF] };
  if (Array.isArray(shape)) return { type: 'array', nullable: true, items: toJsonSchema(shape[0]) };
  return { type: 'object', nullable: true, properties: mapValues(shape, toJsonSchema) };
}
