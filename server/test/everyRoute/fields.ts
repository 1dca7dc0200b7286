import type { Endpoint } from '@vetpractice/contract/api';
import { z } from 'zod';

import type { SampleRequest } from './sample';

type Schema = z.core.JSONSchema.JSONSchema;

/** From `params`, `query` or `body` down to a value. */
export type Place = (string | number)[];

export interface Field {
  place: Place;
  /** As in the OpenAPI description, with one entry for each alternative. */
  schemas: Schema[];
}

function alternatives(schema: Schema): Schema[] {
  return (schema.anyOf ?? schema.oneOf)?.flatMap(alternatives) ?? [schema];
}

/** Goes into the first item of a list, and into an open-ended object by the sample's keys. */
function fieldsBelow(place: Place, schemas: Schema[], value: unknown): Field[] {
  const below = new Map<string | number, Schema[]>();
  for (const { properties, items, propertyNames } of schemas) {
    const open = propertyNames ? Object.keys(Object(value)).map((key) => [key, {}]) : [];
    const children = items ? [[0, items]] : [...Object.entries(properties ?? {}), ...open];
    for (const [key, child] of children as [string | number, Schema][]) {
      below.set(key, [...(below.get(key) ?? []), ...alternatives(child)]);
    }
  }
  return [...below].flatMap(([key, each]) => [
    { place: [...place, key], schemas: each },
    ...fieldsBelow([...place, key], each, Object(value)[key]),
  ]);
}

/** Every value that a route takes, whether the sample gives it or not. */
export function fieldsOf(endpoint: Endpoint, request: Partial<SampleRequest> = {}): Field[] {
  return (['params', 'query', 'body'] as const).flatMap((part) => {
    const schema = endpoint[part];
    if (!schema) return [];
    const described = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
    return fieldsBelow([part], alternatives(described), request[part]);
  });
}

export function valueAt(root: unknown, place: Place): unknown {
  return place.reduce<unknown>((value, key) => Object(value)[key], root);
}

export function withValueAt<Root>(root: Root, [key, ...rest]: Place, value: unknown): Root {
  if (key === undefined) return value as Root;
  const copy = typeof key === 'number' ? [...((root ?? []) as unknown[])] : { ...Object(root) };
  return Object.assign(copy, { [key]: withValueAt(Object(root)[key], rest, value) }) as Root;
}
