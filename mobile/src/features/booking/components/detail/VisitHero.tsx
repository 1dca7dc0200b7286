import type { Appointment } from '@vetpractice/contract/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, Hero, Text } from '@/components/common';

import { useWhen } from '../../hooks/useWhen';
import { appointmentStatus } from '../../services/appointmentStatus';
import { VisitPicture } from '../VisitPicture';

export function VisitHero({ visit }: { visit: Appointment }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Hero
        avatar={<VisitPicture visit={visit} size={72} />}
        title={visit.petName}
        subtitle={visit.reason}
        status={appointmentStatus(visit.state)}
      >
        <Text variant="rowTitle">{useWhen(visit)}</Text>
      </Hero>
      {visit.stateReason && <Callout title={t('booking.why')} message={visit.stateReason} />}
    </>
  );
}
