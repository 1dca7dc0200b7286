import type { Appointment } from '@vetpractice/contract/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Callout, Hero, StatusPill, Text } from '@/components/common';
import { Inline } from '@/components/layout';
import { space } from '@/constants';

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
      >
        <Text variant="rowTitle">{useWhen(visit)}</Text>
        <Inline style={styles.status}>
          <StatusPill {...appointmentStatus(visit.state)} />
        </Inline>
      </Hero>
      {visit.stateReason && <Callout title={t('booking.why')} message={visit.stateReason} />}
    </>
  );
}

const styles = StyleSheet.create({ status: { marginTop: space.xs } });
