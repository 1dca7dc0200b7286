import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabPage } from '@/components/layout';

import { ArticleShelf } from '../components/ArticleShelf';

export function KnowledgeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabPage title={t('app.tabs.knowledge')} scroll={false}>
      <ArticleShelf
        shelf={{}}
        empty={{
          icon: 'book-outline',
          title: t('knowledge.emptyTitle'),
          message: t('knowledge.emptyForOwners'),
        }}
      />
    </TabPage>
  );
}
