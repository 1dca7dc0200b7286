import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/layout';
import { useStaffPractice } from '@/hooks';

import { ArticleShelf } from '../components/ArticleShelf';

const write = (): void => router.push('/staff/articles/new');

export function StaffArticlesScreen(): ReactElement {
  const { t } = useTranslation();
  const practiceId = useStaffPractice().id;
  return (
    <Page
      narrow
      scroll={false}
      title={t('knowledge.articles')}
      action={{ label: t('common.add'), onPress: write }}
    >
      <ArticleShelf
        shelf={{ practiceId, drafts: 'included' }}
        empty={{
          icon: 'book-outline',
          title: t('knowledge.emptyTitle'),
          message: t('knowledge.emptyForStaff'),
          action: { label: t('knowledge.new'), onPress: write },
        }}
      />
    </Page>
  );
}
