import { z } from 'zod';

import { endpoint, idParams, idSchema, listOf, pageQuery, plainText, requiredText } from '../api';
import { SPECIES, speciesSchema } from '../pets';

export const articleSchema = z.object({
  id: z.string(),
  practiceId: z.string(),
  title: z.string(),
  category: z.string(),
  /** Plain text in paragraphs. */
  body: z.string(),
  /** Empty means every animal. */
  species: z.array(speciesSchema),
  /** Null for a draft. */
  publishedAt: z.string().nullable(),
  updatedAt: z.string(),
});
export type Article = z.infer<typeof articleSchema>;

export const articleSummarySchema = articleSchema
  .omit({ body: true })
  .extend({ excerpt: z.string() });
export type ArticleSummary = z.infer<typeof articleSummarySchema>;

export const articleInputSchema = z.object({
  title: requiredText(150),
  category: requiredText(40).overwrite((typed) => typed.replace(/\s+/g, ' ')),
  body: requiredText(50_000),
  species: z
    .array(speciesSchema)
    .max(50)
    .default([])
    .transform((chosen) => SPECIES.filter((species) => chosen.includes(species))),
  published: z.boolean().default(false),
});
export type ArticleInput = z.output<typeof articleInputSchema>;

/** The published articles of the user's practices or, with `drafts`, all that one has written. */
const shelfQuery = z.object({
  practiceId: idSchema.optional(),
  drafts: z.enum(['included']).optional(),
});
export type Shelf = z.output<typeof shelfQuery>;

const articleQuery = shelfQuery.extend({
  ...pageQuery.shape,
  q: plainText(100).optional(),
  category: plainText(40).optional(),
});
export type ArticleQuery = z.output<typeof articleQuery>;

const subjects = ['article'] as const;

export const listArticles = endpoint({
  method: 'GET',
  path: '/articles',
  summary: 'List or search articles, newest first; staff may include drafts',
  access: 'user',
  query: articleQuery,
  response: listOf(articleSummarySchema),
  subjects,
});

export const listArticleCategories = endpoint({
  method: 'GET',
  path: '/article-categories',
  summary: 'List the categories that have articles',
  access: 'user',
  query: shelfQuery,
  response: listOf(z.string()),
  subjects,
});

export const getArticle = endpoint({
  method: 'GET',
  path: '/articles/:id',
  summary: 'Read an article',
  access: 'user',
  params: idParams,
  response: articleSchema,
  subjects,
});

export const createArticle = endpoint({
  method: 'POST',
  path: '/articles',
  summary: 'Write an article',
  access: 'staff',
  body: articleInputSchema.extend({ practiceId: idSchema.optional() }),
  response: articleSchema,
  creates: true,
  subjects,
});

export const replaceArticle = endpoint({
  method: 'PUT',
  path: '/articles/:id',
  summary: 'Save, publish or unpublish an article',
  access: 'staff',
  params: idParams,
  body: articleInputSchema,
  response: articleSchema,
  subjects,
});

export const deleteArticle = endpoint({
  method: 'DELETE',
  path: '/articles/:id',
  summary: 'Delete an article',
  access: 'staff',
  params: idParams,
  subjects,
});
