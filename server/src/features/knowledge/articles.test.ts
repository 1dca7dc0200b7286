import {
  createArticle,
  deleteArticle,
  getArticle,
  listArticleCategories,
  listArticles,
  replaceArticle,
} from '@vetpractice/contract/knowledge';
import { expect, test } from 'vitest';

import { openWorld } from '../../../test/localWorld';

const world = await openWorld();
const ticks = { title: 'Ticks', category: 'Parasites', body: 'Check the coat after each walk.' };

async function titles(reader, query = {}) {
  const { items } = await reader.call(listArticles, { query });
  return items.map((article) => article.title).sort();
}

test("a draft is the staff's alone until it is published, and again once it is withdrawn", async () => {
  const practice = await world.practice();
  const [vet, owner] = [practice.manager, await practice.owner()];
  const params = await vet.call(createArticle, { body: ticks });
  const ownerSees = async () => [
    await titles(owner),
    (await owner.call(listArticleCategories)).items,
    (await owner.attempt(getArticle, { params })).status,
  ];

  expect(await ownerSees()).toEqual([[], [], 404]);
  expect((await owner.attempt(listArticles, { query: { drafts: 'included' } })).status).toBe(403);
  expect(await titles(vet, { drafts: 'included' })).toEqual(['Ticks']);

  const body = { ...ticks, published: true };
  const { publishedAt } = await vet.call(replaceArticle, { params, body });
  expect(await ownerSees()).toEqual([['Ticks'], ['Parasites'], 200]);
  await world.setNow('2027-01-12T08:00:00.000Z');
  expect(await vet.call(replaceArticle, { params, body })).toMatchObject({ publishedAt });

  await vet.call(replaceArticle, { params, body: ticks });
  expect(await ownerSees()).toEqual([[], [], 404]);
  await vet.call(deleteArticle, { params });
  expect(await titles(vet, { drafts: 'included' })).toEqual([]);
});

test('search forgives case and accents, categories forgive case, and the list is paged', async () => {
  const practice = await world.practice();
  const owner = await practice.owner();
  for (const article of [
    ticks,
    { title: 'Flöhe', category: ' parasites ', body: 'Die Umgebung behandeln. '.repeat(20) },
    { title: 'Reisen', category: 'Vorsorge', body: 'Die Tollwutimpfung muss gültig sein.' },
  ]) {
    await practice.manager.call(createArticle, { body: { ...article, published: true } });
  }

  expect(await titles(owner, { q: 'FLOEHE' })).toEqual(['Flöhe']);
  expect(await titles(owner, { q: ' gultig  impfung ' })).toEqual(['Reisen']);
  expect(await titles(owner, { q: 'coat impfung' })).toEqual([]);
  expect(await titles(owner, { q: '%' })).toEqual([]);
  expect((await owner.call(listArticleCategories)).items).toHaveLength(2);
  expect(await titles(owner, { category: 'PARASITES' })).toEqual(['Flöhe', 'Ticks']);

  const first = await owner.call(listArticles, { query: { limit: 2 } });
  const second = await owner.call(listArticles, { query: { limit: 2, cursor: first.next } });
  expect(second.next).toBeUndefined();
  expect([...first.items, ...second.items].map((each) => each.excerpt).sort()).toEqual([
    ticks.body,
    'Die Tollwutimpfung muss gültig sein.',
    `${'Die Umgebung behandeln. '.repeat(5)}Die Umgebung…`,
  ]);
});

test('an owner reads both of their practices, and neither practice reaches the other', async () => {
  const [one, two] = [await world.practice(), await world.practice()];
  const params = await one.manager.call(createArticle, { body: { ...ticks, published: true } });
  await two.manager.call(createArticle, { body: { ...ticks, title: 'Colic', published: true } });
  const owner = await two.owner({ email: (await one.owner()).email });

  expect(await titles(owner)).toEqual(['Colic', 'Ticks']);
  expect(await titles(two.manager, { drafts: 'included' })).toEqual(['Colic']);
  const replies = [
    await two.manager.attempt(getArticle, { params }),
    await two.manager.attempt(replaceArticle, { params, body: ticks }),
    await two.manager.attempt(deleteArticle, { params }),
    await owner.attempt(deleteArticle, { params }),
  ];
  expect(replies.map((reply) => reply.status)).toEqual([404, 404, 404, 403]);
});
