import type { Appointment } from '@vetpractice/contract/booking';
import { isInProgress, windowRefusal } from '@vetpractice/contract/checkin';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common';
import { useNow } from '@/hooks';

import { petNames, standing } from '../services/visitWords';

/** What Home leads with on the day: the live queue state, and the way to the scanner. */
export function VisitBanners({ appointments }: { appointments: Appointment[] }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const present = appointments.filter((visit) => isInProgress(visit, now));
  const due = appointments.filter(
    ({ state, start }) => state === 'confirmed' && !windowRefusal(start, now),
  );
  return (
    <>
      {present.map((visit) => (
        <Banner
          key={visit.id}
          icon={visit.state === 'called' ? 'enter-outline' : 'hourglass-outline'}
          title={standing(visit)}
          message={t('checkin.home.checkedIn', { pet: visit.petName })}
          onPress={() => router.push('/waiting')}
        />
      ))}
      {due.length > 0 && (
        <Banner
          icon="qr-code-outline"
          title={t('checkin.checkIn')}
          message={t('checkin.home.scan', { pets: petNames(due) })}
          onPress={() => router.push('/checkin')}
        />
      )}
    </>
  );
}
