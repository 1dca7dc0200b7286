import type { Appointment } from '@vetpractice/contract/booking';
import { useIsFocused } from '@react-navigation/native';
import { listVisits } from '@vetpractice/contract/checkin';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Hero, MessageView, QueryView } from '@/components/common';
import { Page } from '@/components/layout';
import { useFormat, usePractice, useRead } from '@/hooks';

import { PhoneButton } from '@/features/booking/components/PhoneButton';
import { VisitPicture } from '@/features/booking/components/VisitPicture';
import { PlaceToggle } from '../components/waiting/PlaceToggle';
import { QueuePanel } from '../components/waiting/QueuePanel';
import { KeepOpenAdvice, ReachWarnings } from '../components/waiting/ReachNotices';
import { useStayAwake } from '../hooks/useStayAwake';
import { petNames } from '../services/visitWords';

function Waiting({ first, visits }: { first: Appointment; visits: Appointment[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const practice = usePractice(first.practiceId);
  const waits = visits.some((visit) => visit.state === 'checked_in');
  useStayAwake(useIsFocused() && waits);

  const since = format.time(first.checkedInAt ?? first.start, practice?.offsets ?? []);
  return (
    <>
      <Hero
        avatar={<VisitPicture visit={first} size={84} />}
        title={t('checkin.waiting.checkedIn')}
        subtitle={t('checkin.waiting.since', { pets: petNames(visits), time: since })}
      />
      {waits && <ReachWarnings />}
      {visits.map((visit) => (
        <QueuePanel key={visit.id} visit={visit} />
      ))}
      {waits && <PlaceToggle visits={visits} />}
      {waits && <KeepOpenAdvice />}
      <PhoneButton phone={practice?.phone ?? null} />
    </>
  );
}

export function WaitingScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRead(listVisits);
  return (
    <Page title={t('checkin.waiting.title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ items: visits, items: [first] }) =>
          first ? (
            <Waiting first={first} visits={visits} />
          ) : (
            <MessageView
              icon="paw-outline"
              title={t('checkin.waiting.noneTitle')}
              message={t('checkin.waiting.noneText')}
              action={{ label: t('checkin.waiting.home'), onPress: () => router.dismissTo('/') }}
            />
          )
        }
      </QueryView>
    </Page>
  );
}
