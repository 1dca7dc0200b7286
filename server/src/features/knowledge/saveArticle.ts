import type { Article, ArticleInput } from '@vetpractice/contract/knowledge';
import { eq } from 'drizzle-orm';

import { practiceFor } from '../../platform/caller';
import type { CallerContext, Context } from '../../platform/context';
import { onlyRow } from '../../platform/database/results';
import { searchable } from '../../platform/database/searchable';
import { publishChange } from '../../platform/live/publish';
import { articleColumns, findArticle } from './readArticles';
import { articles } from './tables';

type Stored = Pick<Article, 'id' | 'practiceId' | 'publishedAt'>;

/** Owners hear nothing of a draft. */
function announce(context: Context, { id, practiceId }: Stored, shown: boolean): Promise<void> {
  return publishChange(context, [`${shown ? 'practice' : 'staff'}:${practiceId}`], 'article', id);
}

async function writeArticle(
  context: Context,
  before: Stored,
  { title, category, body, species, published }: ArticleInput,
): Promise<Article> {
  const now = context.clock.now();
  const content = {
    title,
    category,
    body,
    species,
    searchText: searchable([title, category, body].join(' ')),
    publishedAt: published ? (before.publishedAt ?? now) : null,
    updatedAt: now,
  };
  const rows = await context.db
    .insert(articles)
    .values({ ...content, id: before.id, practiceId: before.practiceId })
    .onConflictDoUpdate({ target: articles.id, set: content })
    .returning(articleColumns);
  await announce(context, before, published || before.publishedAt !== null);
  return onlyRow(rows);
}

async function findEditable(context: CallerContext, id: string): Promise<Article> {
  const article = await findArticle(context, id);
  practiceFor(context.caller, 'staff', article.practiceId);
  return article;
}

export function createArticle(
  context: CallerContext,
  input: ArticleInput & { practiceId?: string },
): Promise<Article> {
  const practiceId = practiceFor(context.caller, 'staff', input.practiceId);
  return writeArticle(context, { id: crypto.randomUUID(), practiceId, publishedAt: null }, input);
}

export async function replaceArticle(
  context: CallerContext,
  id: string,
  input: ArticleInput,
): Promise<Article> {
  return writeArticle(context, await findEditable(context, id), input);
}

export async function deleteArticle(context: CallerContext, id: string): Promise<void> {
  const article = await findEditable(context, id);
  await context.db.delete(articles).where(eq(articles.id, id));
  await announce(context, article, article.publishedAt !== null);
}
