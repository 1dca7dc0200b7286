import type { Appointment } from '@vetpractice/contract/booking';
import type { Lane } from '@vetpractice/contract/checkin';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps, IconButton, Text, Touchable } from '@/components/common';
import { useIsCramped } from '@/components/common/useIsCramped';
import { Column, Inline, useIsWide } from '@/components/layout';
import { corner, measure, palette, space } from '@/constants';
import { VisitPicture } from '@/features/booking/components/VisitPicture';

import type { DeskAction } from '../../hooks/useDeskActions';
import { VisitFacts } from './VisitFacts';

/** The last three open a sheet. */
export type RowAction = DeskAction | 'call' | 'callAgain' | 'more';

interface VisitRowProps {
  visit: Appointment;
  lane: Lane;
  position: number | undefined;
  time: string;
  onAction: (action: RowAction, visit: Appointment) => void;
}

function buttonsFor({ state }: Appointment, lane: Lane): [RowAction, ButtonProps['variant']][] {
  if (state === 'checked_in') return [['call', 'primary']];
  if (state === 'called')
    return [
      ['callAgain', 'outline'],
      ['complete', 'primary'],
    ];
  if (state === 'requested') return [['confirm', 'secondary']];
  if (state !== 'confirmed') return [];
  return lane === 'late'
    ? [
        ['noShow', 'outline'],
        ['checkIn', 'secondary'],
      ]
    : [['checkIn', 'secondary']];
}

export const VisitRow = memo(function VisitRow({
  visit,
  lane,
  position,
  time,
  onAction,
}: VisitRowProps): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const cramped = useIsCramped();
  const named = (action: RowAction): string =>
    `${t(`checkin.actions.${action}`)}: ${visit.petName}`;
  const more = (
    <IconButton
      icon="ellipsis-horizontal"
      label={named('more')}
      onPress={() => onAction('more', visit)}
    />
  );
  const buttons = buttonsFor(visit, lane);
  return (
    <View
      role="group"
      aria-label={visit.petName}
      style={[styles.row, wide && styles.across, lane === 'called' && styles.called]}
    >
      <Inline wrap={false} gap={cramped ? 'xxs' : 'lg'} fill={wide}>
        <View>
          {!cramped && <VisitPicture visit={visit} size={48} />}
          {position !== undefined && (
            <View
              accessible
              role="img"
              aria-label={t('checkin.waiting.position', { position })}
              style={[styles.position, !cramped && styles.onPicture]}
            >
              <Text variant="tag" maxFontSizeMultiplier={1.3}>
                {position}
              </Text>
            </View>
          )}
        </View>
        <Touchable
          role="link"
          accessibilityHint={t('booking.openFile')}
          onPress={() => router.push(`/staff/pet/${visit.petId}?tab=file`)}
          style={styles.words}
        >
          <Text variant="cardTitle">
            <Text variant="cardTitle" color="deepBlue">
              {time}
            </Text>
            {`  ${visit.petName}`}
          </Text>
          <Text variant="secondary">{`${visit.ownerName} · ${visit.reason}`}</Text>
          {Boolean(visit.note) && lane !== 'done' && (
            <Text variant="secondary" color="charcoal" numberOfLines={2}>
              {t('checkin.board.note', { note: visit.note })}
            </Text>
          )}
        </Touchable>
        {!wide && more}
      </Inline>
      <Column fill={wide}>
        <VisitFacts visit={visit} lane={lane} />
      </Column>
      {(wide || buttons.length > 0) && (
        <Inline justify="flex-end" style={wide && styles.buttons}>
          {buttons.map(([action, variant], index) => (
            <Button
              // The last button stays, and keeps the focus from Check in to Call to Complete.
              key={buttons.length - index}
              compact
              variant={variant}
              label={t(`checkin.actions.${action}`)}
              accessibilityLabel={named(action)}
              onPress={() => onAction(action, visit)}
              style={wide ? styles.button : styles.fullButton}
            />
          ))}
          {wide && more}
        </Inline>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    borderColor: palette.lineFirm,
    borderRadius: corner.listCard,
    borderWidth: 1,
    gap: space.md,
    padding: space.lg,
  },
  across: { alignItems: 'center', flexDirection: 'row', gap: space.block },
  called: { borderColor: palette.periwinkle },
  words: {
    borderRadius: corner.tick,
    flex: 1,
    justifyContent: 'center',
    minHeight: measure.target,
  },
  position: {
    alignItems: 'center',
    backgroundColor: palette.periwinkle,
    borderColor: palette.white,
    borderRadius: corner.round,
    borderWidth: 2,
    justifyContent: 'center',
    minHeight: 26,
    minWidth: 26,
  },
  onPicture: { bottom: -space.xxs, position: 'absolute', right: -space.xs },
  buttons: { minWidth: 300 },
  button: { minWidth: 112 },
  fullButton: { flexGrow: 1, maxWidth: '100%' },
});
