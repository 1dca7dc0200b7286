import { getArticle } from '@vetpractice/contract/knowledge';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoDataView } from '@/components/common';
import { FormPage } from '@/components/layout';
import { useRead } from '@/hooks';
import { useFreshCopy } from '@/hooks/useFreshCopy';

import { ArticleForm } from '../components/ArticleForm';

export function ArticleEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isNew = id === 'new';
  const query = useRead(getArticle, { params: { id } }, { enabled: !isNew, staleTime: 0 });
  const article = useFreshCopy(query);

  if (isNew || article) return <ArticleForm article={article} />;
  return (
    <FormPage title={t('knowledge.edit')}>
      <NoDataView query={query} />
    </FormPage>
  );
}
