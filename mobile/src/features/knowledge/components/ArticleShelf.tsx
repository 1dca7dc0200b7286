import {
  type ArticleSummary,
  listArticleCategories,
  listArticles,
  type Shelf,
} from '@vetpractice/contract/knowledge';
import { router } from 'expo-router';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, ListCard, type MessageViewProps, SearchBox } from '@/components/common';
import { PagedList } from '@/components/layout/PagedList';
import { useDebounced, usePages, useRead } from '@/hooks';

const PAGE_ROWS = 30;

const ArticleCard = memo(function ArticleCard(props: {
  article: ArticleSummary;
  editable: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { id, category, title, excerpt, publishedAt } = props.article;
  const status = publishedAt
    ? ({ tone: 'good', label: t('knowledge.published') } as const)
    : ({ tone: 'neutral', icon: 'pencil', label: t('knowledge.draft') } as const);
  return (
    <ListCard
      overline={category}
      title={title}
      summary={excerpt}
      status={props.editable ? status : undefined}
      onPress={() => router.push(props.editable ? `/staff/articles/${id}` : `/article/${id}`)}
    />
  );
});

/** Search, categories and the list. With drafts it is the staff's, and its cards open the editor. */
export function ArticleShelf({
  shelf,
  empty,
}: {
  shelf: Shelf;
  empty: MessageViewProps;
}): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState('');
  const q = useDebounced(typed.trim()) || undefined;
  const categories = useRead(listArticleCategories, { query: shelf }).data?.items ?? [];
  // A category goes with its last article.
  const category = categories.find((each) => each === chosen);
  const articles = usePages(
    listArticles,
    { query: { ...shelf, q, category, limit: PAGE_ROWS } },
    { keepPrevious: true, persist: !q },
  );
  const noMatch = {
    icon: 'search-outline',
    title: t('knowledge.noMatchTitle'),
    message: t('knowledge.noMatchMessage'),
  } as const;

  return (
    <>
      <SearchBox label={t('knowledge.search')} value={typed} onChange={setTyped} />
      {categories.length > 0 && (
        <ChipGroup
          scrolls
          label={t('knowledge.categories')}
          options={['', ...categories].map((value) => ({ value, label: value || t('common.all') }))}
          value={category ?? ''}
          onChange={setChosen}
        />
      )}
      <PagedList
        query={articles}
        items={articles.items}
        renderItem={(article) => <ArticleCard article={article} editable={Boolean(shelf.drafts)} />}
        empty={q ? noMatch : empty}
      />
    </>
  );
}
