import { getAppointment, type Appointment } from '@vetpractice/contract/booking';
import type { Practice } from '@vetpractice/contract/practice';
import { dateAt } from '@vetpractice/contract/time';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, QueryView, Row, RowGroup, Text } from '@/components/common';
import { Page, Split } from '@/components/layout';
import { DocumentList } from '@/features/documents/components/DocumentList';
import { SendDocumentButton } from '@/features/documents/components/SendDocumentButton';
import { usePractice, useRead } from '@/hooks';
import { dial } from '@/utils/dial';

import { MoveRecord } from '../components/detail/MoveRecord';
import { VisitHero } from '../components/detail/VisitHero';
import { StaffActions } from '../components/StaffActions';

function Links({ visit, practice }: { visit: Appointment; practice: Practice }): ReactElement {
  const { t } = useTranslation();
  const { ownerPhone: phone } = visit;
  const date = dateAt(visit.start, practice.offsets);
  return (
    <RowGroup>
      <Row
        icon="person-outline"
        title={visit.ownerName}
        subtitle={visit.ownerHasApp ? undefined : t('booking.noApp')}
        onPress={() => router.push(`/staff/client/${visit.clientId}`)}
      />
      {phone && <Row icon="call-outline" title={phone} onPress={() => dial(phone)} />}
      <Row
        icon="paw-outline"
        title={t('booking.openFile')}
        onPress={() => router.push(`/staff/pet/${visit.petId}`)}
      />
      <Row
        icon="today-outline"
        title={t('booking.openDay')}
        onPress={() => router.dismissTo({ pathname: '/staff/today', params: { date } })}
      />
    </RowGroup>
  );
}

export function StaffAppointmentScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(getAppointment, { params: { id } });
  const practice = usePractice(query.data?.practiceId);
  return (
    <Page title={t('booking.appointment')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(visit) => (
          <Split
            side={
              <>
                <VisitHero visit={visit} />
                <StaffActions visit={visit} />
                {practice && <Links visit={visit} practice={practice} />}
              </>
            }
          >
            {visit.note && (
              <Card variant="filled" title={t('booking.note')}>
                <Text selectable>{visit.note}</Text>
              </Card>
            )}
            <DocumentList documents={visit.documents} mode="staff" />
            <SendDocumentButton appointment={visit} />
            {practice && <MoveRecord visit={visit} practice={practice} />}
          </Split>
        )}
      </QueryView>
    </Page>
  );
}
