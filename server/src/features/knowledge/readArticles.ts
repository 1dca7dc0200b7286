import { MAX_PAGE_ROWS, type Page } from '@vetpractice/contract/api';
import type { Article, ArticleQuery, ArticleSummary, Shelf } from '@vetpractice/contract/knowledge';
import { and, eq, getTableColumns, inArray, isNotNull, or, sql, type SQL } from 'drizzle-orm';

import { practiceFor, type Caller } from '../../platform/caller';
import type { CallerContext } from '../../platform/context';
import { keyset } from '../../platform/database/paging';
import { searchable } from '../../platform/database/searchable';
import { firstOrNotFound } from '../../platform/refusal';
import { articles } from './tables';

const EXCERPT_LENGTH = 140;
const { searchText, body, ...headColumns } = getTableColumns(articles);
export const articleColumns = { ...headColumns, body };

function onShelf(caller: Caller, { practiceId, drafts }: Shelf): SQL | undefined {
  if (drafts) return eq(articles.practiceId, practiceFor(caller, 'staff', practiceId));
  const practiceIds = practiceId
    ? [practiceFor(caller, 'linked', practiceId)]
    : caller.links.map((link) => link.practiceId);
  return and(inArray(articles.practiceId, practiceIds), isNotNull(articles.publishedAt));
}

/** Every word must occur, also inside a longer one: "impfung" finds "Tollwutimpfung". */
function matching(typed: string | undefined): SQL | undefined {
  if (!typed) return undefined;
  const words = typed.match(/[\p{L}\p{M}\p{N}'’]+/gu);
  if (!words) return sql`false`;
  return and(
    ...words.map((word) => sql`${searchText} like '%' || ltrim(${searchable(word)}) || '%'`),
  );
}

function inCategory(category: string): SQL {
  return sql`${searchable(articles.category)} = ${searchable(category)}`;
}

function excerptOf(opening: string): string {
  const text = opening.replace(/\s+/g, ' ');
  if (opening.length <= EXCERPT_LENGTH) return text;
  return `${text.replace(/[\s.,;:]+\S*$/, '')}…`;
}

export async function listArticles(
  { db, caller }: CallerContext,
  query: ArticleQuery,
): Promise<Page<ArticleSummary>> {
  const date = query.drafts ? 'updatedAt' : 'publishedAt';
  const { after, order, limit, page } = keyset(query, 'desc', [articles[date], articles.id]);
  const category = query.category ? inCategory(query.category) : undefined;
  const rows = await db
    .select({
      ...headColumns,
      excerpt: sql`left(${body}, ${EXCERPT_LENGTH + 1})`.mapWith(excerptOf),
    })
    .from(articles)
    .where(and(onShelf(caller, query), category, matching(query.q), after))
    .orderBy(...order)
    .limit(limit);
  return page(rows, (row) => [row[date] ?? '', row.id]);
}

export async function listCategories(
  { db, caller }: CallerContext,
  shelf: Shelf,
): Promise<Page<string>> {
  const spellings = db
    .selectDistinct({ category: articles.category })
    .from(articles)
    .where(onShelf(caller, shelf))
    .as('spellings');
  const folded = searchable(spellings.category);
  const rows = await db
    .selectDistinctOn([folded], { category: spellings.category })
    .from(spellings)
    .orderBy(folded, spellings.category)
    .limit(MAX_PAGE_ROWS);
  return { items: rows.map((row) => row.category) };
}

/** A draft exists only for its practice's staff. */
export async function findArticle({ db, caller }: CallerContext, id: string): Promise<Article> {
  const readable = or(onShelf(caller, {}), inArray(articles.practiceId, caller.staffPracticeIds));
  const rows = await db
    .select(articleColumns)
    .from(articles)
    .where(and(eq(articles.id, id), readable));
  return firstOrNotFound(rows, 'Article');
}
