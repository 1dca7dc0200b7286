import * as api from '@vetpractice/contract/knowledge';

import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { findArticle, listArticles, listCategories } from './readArticles';
import { createArticle, deleteArticle, replaceArticle } from './saveArticle';

export const knowledgeFeature: Feature = {
  routes: [
    route(api.listArticles, (context, { query }) => listArticles(context, query)),
    route(api.listArticleCategories, (context, { query }) => listCategories(context, query)),
    route(api.getArticle, (context, { params }) => findArticle(context, params.id)),
    route(api.createArticle, (context, { body }) => createArticle(context, body)),
    route(api.replaceArticle, (context, { params, body }) =>
      replaceArticle(context, params.id, body),
    ),
    route(api.deleteArticle, (context, { params }) => deleteArticle(context, params.id)),
  ],
};
