import type { Appointment } from '@vetpractice/contract/booking';
import { roughWait } from '@vetpractice/contract/checkin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Callout, FigurePanel, Icon, Text } from '@/components/common';
import { Inline } from '@/components/layout';
import { corner, palette, space } from '@/constants';

import { comeIn } from '../../services/visitWords';
import { VisitPicture } from '@/features/booking/components/VisitPicture';

const MOST_DRAWN_AHEAD = 4;

/** The pet, a paw for each one ahead, and the door. */
function QueueLine({ visit }: { visit: Appointment }): ReactElement {
  const ahead = (visit.queuePos ?? 1) - 1;
  return (
    <Inline aria-hidden gap="xs" justify="center" style={styles.line}>
      <VisitPicture visit={visit} size={44} />
      {ahead > MOST_DRAWN_AHEAD && (
        <Text variant="label" color="deepBlue">
          +{ahead - MOST_DRAWN_AHEAD}
        </Text>
      )}
      {Array.from({ length: Math.min(ahead, MOST_DRAWN_AHEAD) }, (_, index) => (
        <View key={index} style={[styles.disc, styles.other]}>
          <Icon name="paw" size={14} color="periwinkle" />
        </View>
      ))}
      <Icon name="chevron-forward" size={16} color="deepBlue" />
      <View style={[styles.disc, styles.door]}>
        <Icon name="medkit-outline" size={22} />
      </View>
    </Inline>
  );
}

export function QueuePanel({ visit }: { visit: Appointment }): ReactElement {
  const { t } = useTranslation();
  const { petName: pet, queuePos, waitMinutes } = visit;
  if (visit.state === 'called') return <FigurePanel label={pet} figure={comeIn(visit)} />;

  const wait = waitMinutes
    ? t('checkin.waiting.roughWait', { minutes: roughWait(waitMinutes) })
    : undefined;
  return (
    <>
      {visit.callCount > 0 && (
        <Callout
          icon="hand-left-outline"
          title={t('checkin.call.keepWaiting')}
          message={t('checkin.call.takenBack')}
        />
      )}
      <FigurePanel
        label={t('checkin.waiting.place', { pet })}
        figure={String(queuePos ?? '–')}
        note={queuePos === 1 ? t('checkin.waiting.next') : wait}
      >
        <QueueLine visit={visit} />
      </FigurePanel>
    </>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: space.lg },
  disc: { alignItems: 'center', borderRadius: corner.round, justifyContent: 'center' },
  other: { backgroundColor: palette.white, height: 28, width: 28 },
  door: { backgroundColor: palette.periwinkle, borderRadius: corner.field, height: 44, width: 44 },
});
