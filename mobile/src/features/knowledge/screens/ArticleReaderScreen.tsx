import { type Article, getArticle } from '@vetpractice/contract/knowledge';
import { dateAt } from '@vetpractice/contract/time';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, MessageView, QueryView, StatusPill, Text } from '@/components/common';
import { Paragraphs } from '@/components/common/Paragraphs';
import { Column, Inline, Page } from '@/components/layout';
import { useFormat, usePractice, useRead } from '@/hooks';
import { hasCode } from '@/services/api';

function ArticleText({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const practice = usePractice(article.practiceId);
  const written = article.publishedAt ?? article.updatedAt;
  return (
    <>
      <Column gap="xs">
        <Text variant="label" color="deepBlue">
          {article.category}
        </Text>
        <Text variant="heading" heading={2}>
          {article.title}
        </Text>
        {practice && (
          <Text variant="secondary">
            {practice.name} · {format.date(dateAt(written, practice.offsets))}
          </Text>
        )}
        <Inline>
          {article.species.map((species) => (
            <StatusPill key={species} tone="warm" icon="paw" label={t(`pets.species.${species}`)} />
          ))}
        </Inline>
      </Column>
      <Divider />
      <Paragraphs text={article.body} />
    </>
  );
}

export function ArticleReaderScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(getArticle, { params: { id } });
  return (
    <Page narrow title={t('knowledge.article')}>
      {/* Advice that the practice has withdrawn must not live on as a stored copy. */}
      {hasCode(query.error, 'not_found') ? (
        <MessageView icon="book-outline" title={t('errors.not_found')} />
      ) : (
        <QueryView query={query}>{(article) => <ArticleText article={article} />}</QueryView>
      )}
    </Page>
  );
}
