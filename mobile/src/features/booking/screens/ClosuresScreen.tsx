import { listClosures } from '@vetpractice/contract/booking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { Page } from '@/components/layout';
import { PagedList } from '@/components/layout/PagedList';
import { usePages, useStaffPractice } from '@/hooks';

import { ClosureCard } from '../components/ClosureCard';

export function ClosuresScreen(): ReactElement {
  const { t } = useTranslation();
  const closures = usePages(listClosures, { query: { practiceId: useStaffPractice().id } });
  return (
    <Page
      narrow
      title={t('booking.closures.title')}
      scroll={false}
      footer={
        <Button
          icon="add"
          label={t('booking.closures.add')}
          onPress={() => router.push('/staff/closures/new')}
        />
      }
    >
      <PagedList
        query={closures}
        items={closures.items}
        renderItem={(closure) => (
          <ClosureCard
            closure={closure}
            onPress={() => router.push(`/staff/closures/${closure.id}`)}
          />
        )}
        empty={{
          icon: 'moon-outline',
          title: t('booking.closures.empty'),
          message: t('booking.closures.hint'),
        }}
      />
    </Page>
  );
}
