import type { Field } from './fields';

/** By name, as they go over the wire: JSON text in a body, percent-encoded in an address. */
export type Values = Record<string, string>;

const DEPTH = 10_000;

export const WRONG_IN_ADDRESS: Values = {
  'a NUL byte': 'a%00b',
  'half a surrogate pair': '%ED%A0%80',
  'a broken escape': '%E0%A4%A',
  'a path': '..%2F..%2Ffiles',
  '5,000 letters': 'x'.repeat(5000),
};

export const WRONG_BODIES: Values = {
  'cut short': '{"name":',
  'a list': '[]',
  'a number': '7',
  'deep nesting': '['.repeat(DEPTH) + ']'.repeat(DEPTH),
  'a poisoned prototype': '{"__proto__":{"manager":true}}',
};

const WRONG_FOR_FORMAT: Record<string, string[]> = {
  uuid: ['1', "' or 1=1 --", '00000000-0000-0000-0000-00000000000g', '0'.repeat(33)],
  date: ['2027-02-29', '2027-13-01', '0000-01-01', '9999-12-31', 'infinity'],
  'date-time': ['2027-02-30T10:00:00Z', '2027-01-12T25:00:00Z', '+275760-09-13T00:00:00Z', 'now'],
};

const EDGES_FOR_FORMAT: Record<string, string[]> = {
  uuid: ['00000000-0000-0000-0000-000000000000'],
  date: ['1900-01-01', '2199-12-31'],
  'date-time': ['1900-01-01T00:00:00+23:59', '2199-12-31T23:59:59.999999999-23:59'],
};

/** What SQL, LIKE, a regular expression, HTML and a mail header each give a meaning to. */
const AWKWARD_TEXT = `'"%_\\ ([*$1 <b>&\r\nBcc: 🐕\u202e`;

/** Short enough for most fields. A megabyte of it would take minutes to normalise. */
const PILED_ACCENTS = `a${'\u0301\u0323'.repeat(16)}`;

const has = ({ schemas }: Field, ...types: string[]): boolean =>
  schemas.some(({ type }) => [type].flat().some((each) => types.includes(each ?? '')));

const inBody = ({ place }: Field): boolean => place[0] === 'body';

export function encodedFor(field: Field, values: unknown[]): Values {
  const encode = (value: unknown): string =>
    inBody(field) ? JSON.stringify(value) : encodeURIComponent(String(value));
  return Object.fromEntries(values.map((value) => [encode(value).slice(0, 60), encode(value)]));
}

function byFormat({ schemas }: Field, table: Record<string, string[]>): string[] {
  return schemas.flatMap(({ format }) => table[format ?? ''] ?? []);
}

/** A cursor is JSON in base64, so a caller can put anything into one. */
function forgedCursors(): string[] {
  const id = '00000000-0000-0000-0000-000000000000';
  return ['x', '\0', '\ud800', 1e308, '2027-02-30', '0000-01-01T00:00:00.000Z']
    .flatMap((value) => [[value], [value, id], [value, value, id]])
    .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));
}

/** Values that no such field may take, whatever its own checks say. */
export function wrongValues(field: Field): Values {
  const { place, schemas } = field;
  const wrong: unknown[] = byFormat(field, WRONG_FOR_FORMAT);
  if (schemas.every((schema) => schema.enum ?? schema.const)) wrong.push('constructor');
  if (has(field, 'integer')) wrong.push(1.5, 2 ** 53);
  if (has(field, 'integer', 'number')) wrong.push(1e308, -1e308, 'NaN');
  if (place[0] === 'params') return { ...WRONG_IN_ADDRESS, ...encodedFor(field, wrong) };
  if (place[0] === 'query') {
    const twice = `a&${place[1]}=b`;
    return { twice, ...encodedFor(field, [...wrong, 'a\0b', 'x'.repeat(5000)]) };
  }
  wrong.push('a\0b', 'a\ud800b', PILED_ACCENTS);
  if (has(field, 'array')) wrong.push(Array(10_000).fill(0));
  if (schemas.every(({ type }) => type)) {
    wrong.push(has(field, 'boolean') ? 0 : true, has(field, 'object') ? [] : { length: 1 });
  }
  return {
    ...encodedFor(field, wrong),
    'beyond any number': '1e999',
    'deep nesting': '{"a":'.repeat(DEPTH) + '1' + '}'.repeat(DEPTH),
  };
}

/** Values at the rim of what the field allows. A rule may still refuse them. */
export function edgeValues(field: Field): Values {
  if (field.place.at(-1) === 'cursor') return encodedFor(field, forgedCursors());
  const edges: unknown[] = byFormat(field, EDGES_FOR_FORMAT);
  for (const schema of field.schemas) {
    const { type, format, minimum, maximum, maxLength } = schema;
    const isText = type === 'string' && !format && !schema.enum;
    if (isText) edges.push(AWKWARD_TEXT.slice(0, maxLength), '', 'ß'.repeat(maxLength ?? 1));
    if (isText && !maxLength) edges.push(...EDGES_FOR_FORMAT.date!);
    if (type === 'integer' || type === 'number') edges.push(minimum ?? 0, maximum ?? 1e15);
    if (type === 'array') edges.push([]);
    if (type === 'null') edges.push(null);
  }
  const undecodable = field.place[0] === 'query' ? WRONG_IN_ADDRESS : {};
  return { ...undecodable, ...encodedFor(field, edges) };
}
