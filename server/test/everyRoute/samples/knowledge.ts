import * as api from '@vetpractice/contract/knowledge';

import { idOf, sample } from '../sample';
import type { Scene } from '../scene';

const ARTICLE = { title: 'Ticks', category: 'Parasites', body: 'Check the coat.', published: true };
const FOR_ALL_OWNERS = { practiceWide: true };

const browsing = ({ owner, practiceId }: Scene) => ({ as: owner, query: { practiceId } });
const writing = ({ manager, practiceId }: Scene) => ({
  as: manager,
  body: { ...ARTICLE, practiceId },
});

async function aboutNewArticle(scene: Scene) {
  const article = scene.manager.call(api.createArticle, writing(scene));
  return { as: scene.manager, params: await idOf(article) };
}

export const knowledgeSamples = [
  sample(api.listArticles, browsing, FOR_ALL_OWNERS),
  sample(api.listArticleCategories, browsing, FOR_ALL_OWNERS),
  sample(
    api.getArticle,
    async (scene) => ({ ...(await aboutNewArticle(scene)), as: scene.owner }),
    FOR_ALL_OWNERS,
  ),
  sample(api.createArticle, writing),
  sample(api.replaceArticle, async (scene) => ({
    ...(await aboutNewArticle(scene)),
    body: { ...ARTICLE, title: 'Ticks in spring' },
  })),
  sample(api.deleteArticle, aboutNewArticle),
];
