import type { World } from '../world';

export const ANY_ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export function idsIn(value: unknown): string[] {
  return JSON.stringify(value ?? null).match(ANY_ID) ?? [];
}

/** A query that runs `select` on each table, where `t` is a row. Refused tries may be counted. */
async function overEveryTable(world: World, select: string) {
  const tables = await world.sql(
    `select tablename from pg_tables where schemaname = 'public'
     and tablename not in ('rate_counters', 'outbox') order by 1`,
  );
  const each = tables.map(
    ({ tablename }) => `select '${tablename}' as name, ${select} from ${tablename} t`,
  );
  return world.sql(each.join(' union all '));
}

/** Differs after any change to what is stored. */
export async function fingerprint(world: World) {
  await world.runJobs();
  const sums = await overEveryTable(world, 'sum(hashtext(t::text))::text as sum');
  return Object.fromEntries(sums.map(({ name, sum }) => [name, sum]));
}

/** These ids, and the id of every row that refers to one of them, however indirectly. */
export async function idsBelongingTo(world: World, roots: string[]): Promise<Set<string>> {
  const stored = await overEveryTable(world, `to_jsonb(t)->>'id' as id, t::text as text`);
  const rows = stored.flatMap(({ id, text }) =>
    id ? { id: String(id), refers: idsIn(text) } : [],
  );
  const ids = new Set(roots);
  for (let known = 0; known < ids.size;) {
    known = ids.size;
    for (const { id, refers } of rows) if (refers.some((each) => ids.has(each))) ids.add(id);
  }
  return ids;
}
