import { and, eq, isNull, or, sql, type AnyColumn, type SQL } from 'drizzle-orm';

import { searchable } from '../../platform/database/searchable';
import { clients } from '../auth/tables';
import { pets } from './tables';

const MAX_TERMS = 8;
/** A trigram index finds anything shorter only at the start of a word. */
const TRIGRAM = 3;
const SPACED_NUMBER = /\+?\(?\d[\d\s()/.\-‐-―]*/g;
/** +49 171 and 0171 are one number. A country code has up to three digits. */
const DIALLING_PREFIX = /^(?:\+|00)\d{3}(?=\d{4})|^\+?0*(?=\d{3})/;

function termsOf(typed: string): string[] {
  const text = typed
    .normalize('NFKC')
    .replace(/['’`]|\u0301/g, '')
    .replace(SPACED_NUMBER, (number) => {
      const digits = number.replace(/[^+\d]/g, '');
      return ` ${digits.replace(DIALLING_PREFIX, '')} `;
    });
  const terms = text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return terms.sort((a, b) => b.length - a.length).slice(0, MAX_TERMS);
}

function contains(text: AnyColumn, term: string): SQL {
  const anywhere = term.replace(/(?<=[aou])e/gi, '').length >= TRIGRAM || /\d/.test(term);
  const part = anywhere ? sql`ltrim(${searchable(term)})` : searchable(term);
  return sql`${text} like '%' || ${part} || '%'`;
}

const inClient = (term: string): SQL => contains(clients.searchText, term);
const inPet = (term: string): SQL => contains(pets.searchText, term);

/** Each term must be found in the pet or in its owner. */
export interface Search {
  /** A query for the `id` of each client who is found, through the indexes. Ids can repeat. */
  clientIds: SQL;
  /** For a query that joins `pets` and `clients`. */
  petMatches: SQL;
  /** For a query of `clients`. */
  clientMatches: SQL;
}

/** As a subquery, a condition is checked row by row and has no say in the plan. */
function rowByRow(condition: SQL | undefined): SQL {
  return sql`(select ${condition})`;
}

export function searchFor(typed: string): Search {
  const terms = termsOf(typed);
  const all = (has: (term: string) => SQL | undefined): SQL => and(...terms.map(has)) ?? sql`false`;
  const some = (has: (term: string) => SQL): SQL | undefined => or(...terms.map(has));
  const inEither = all((term) => or(inClient(term), inPet(term)));
  const isTheirs = and(eq(pets.clientId, clients.id), isNull(pets.deletedAt));

  const byOwner = sql`select ${clients.id} from ${clients} where ${all(inClient)}`;
  const byPet = sql`select ${pets.clientId} from ${pets}
    where ${and(all(inPet), isNull(pets.deletedAt))}`;
  const byBoth = sql`select ${clients.id} from ${clients} join ${pets} on ${isTheirs}
    where ${and(some(inClient), some(inPet), inEither)}`;
  const ways = terms.length > 1 ? [byOwner, byPet, byBoth] : [byOwner, byPet];
  const petIsFound = sql`exists (select from ${pets} where ${and(isTheirs, rowByRow(inEither))})`;
  return {
    clientIds: sql.join(ways, sql` union all `),
    petMatches: rowByRow(inEither),
    clientMatches: rowByRow(or(all(inClient), petIsFound)),
  };
}
