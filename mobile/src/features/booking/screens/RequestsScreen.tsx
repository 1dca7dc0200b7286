import { listRequests } from '@vetpractice/contract/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/layout';
import { PagedList } from '@/components/layout/PagedList';
import { usePages, useStaffPractice } from '@/hooks';

import { DeskCard } from '../components/DeskCard';

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: practiceId, autoAccept } = useStaffPractice();
  const requests = usePages(listRequests, { query: { practiceId, limit: 30 } });
  return (
    <Page narrow title={t('booking.requests.title')} scroll={false}>
      <PagedList
        query={requests}
        items={requests.items}
        renderItem={(visit) => <DeskCard visit={visit} />}
        empty={{
          icon: 'mail-open-outline',
          title: t('booking.requests.empty'),
          message: t(autoAccept ? 'booking.requests.autoAccepted' : 'booking.requests.hint'),
        }}
      />
    </Page>
  );
}
