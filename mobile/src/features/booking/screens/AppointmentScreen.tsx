import { getAppointment, type Appointment } from '@vetpractice/contract/booking';
import { checkinWindow, isPresent, windowRefusal } from '@vetpractice/contract/checkin';
import type { Practice } from '@vetpractice/contract/practice';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout, Card, QueryView, Section, Text } from '@/components/common';
import { OnlineButton } from '@/components/common/OnlineButton';
import { Page } from '@/components/layout';
import { DocumentList } from '@/features/documents/components/DocumentList';
import { useFormat, useNow, usePractice, useRead } from '@/hooks';

import { BookButton } from '../components/BookButton';
import { OwnerChanges } from '../components/detail/OwnerChanges';
import { PracticeRows } from '../components/detail/PracticeRows';
import { VisitHero } from '../components/detail/VisitHero';

/** What the owner does next about this visit. */
function MainAction({ visit, practice }: { visit: Appointment; practice: Practice }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const outside = windowRefusal(visit.start, useNow());
  if (isPresent(visit)) {
    return <Button label={t('booking.toWaiting')} onPress={() => router.push('/waiting')} />;
  }
  if (visit.state !== 'confirmed' || outside === 'too_late') {
    const params = { petId: visit.petId, reason: visit.reason };
    return <BookButton variant="secondary" label={t('booking.bookAgain')} params={params} />;
  }
  const opens = format.dateTime(checkinWindow(visit.start).opensAt, practice);
  return (
    <>
      {outside && (
        <Text variant="caption" centered>
          {t('booking.checkInOpens', { when: opens })}
        </Text>
      )}
      <OnlineButton
        icon="qr-code-outline"
        label={t('booking.checkIn')}
        variant={outside ? 'secondary' : 'primary'}
        onPress={() => router.push('/checkin')}
      />
    </>
  );
}

export function AppointmentScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(getAppointment, { params: { id } });
  const practice = usePractice(query.data?.practiceId);
  const footer = query.data && practice && query.data.state !== 'requested' && (
    <MainAction visit={query.data} practice={practice} />
  );
  return (
    <Page title={t('booking.appointment')} onRefresh={query.refetch} footer={footer}>
      <QueryView query={query}>
        {(visit) => (
          <>
            <VisitHero visit={visit} />
            {visit.state === 'requested' && <Callout message={t('booking.awaiting')} />}
            {visit.documents.length > 0 && (
              <Section title={t('booking.documents')}>
                <DocumentList documents={visit.documents} mode="owner" />
              </Section>
            )}
            {practice && <PracticeRows visit={visit} practice={practice} />}
            {visit.note && (
              <Card variant="filled" title={t('booking.note')}>
                <Text selectable>{visit.note}</Text>
              </Card>
            )}
            {practice && <OwnerChanges visit={visit} practice={practice} />}
          </>
        )}
      </QueryView>
    </Page>
  );
}
