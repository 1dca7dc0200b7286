import { and, eq, exists, inArray, isNull, or, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';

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

/** Conditions for a search. Each term must be found in the pet or in its owner. */
interface Search {
  /** Narrows a query over `clients` through the indexes, by the longest term. */
  candidates?: SQL;
  /** For a query that joins `pets` and `clients`. */
  petMatches?: SQL;
  clientMatches?: SQL;
}

export function searchFor(typed: string | undefined): Search {
  if (!typed) return {};
  const terms = termsOf(typed);
  const [longest] = terms;
  if (!longest) return { candidates: sql`false` };

  const query = new QueryBuilder({ casing: 'snake_case' });
  const byOwner = query.select({ id: clients.id }).from(clients).where(inClient(longest));
  const byPet = query
    .select({ id: pets.clientId })
    .from(pets)
    .where(and(inPet(longest), isNull(pets.deletedAt)));
  const petMatches = and(...terms.map((term) => or(inClient(term), inPet(term))));
  const matchingPet = query
    .select({ id: pets.id })
    .from(pets)
    .where(and(eq(pets.clientId, clients.id), isNull(pets.deletedAt), petMatches));
  return {
    candidates: inArray(clients.id, byOwner.unionAll(byPet)),
    petMatches,
    clientMatches:
      terms.length > 1 ? or(and(...terms.map(inClient)), exists(matchingPet)) : undefined,
  };
}
