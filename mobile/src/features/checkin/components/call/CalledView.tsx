import type { Appointment } from '@vetpractice/contract/booking';
import { bareRoom } from '@vetpractice/contract/checkin';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Text } from '@/components/common';
import { Column, Inline } from '@/components/layout';
import { corner, measure, palette, space } from '@/constants';
import { useOnline, useStableCallback } from '@/hooks';

import { useInForeground } from '../../hooks/useInForeground';
import { useStayAwake } from '../../hooks/useStayAwake';
import { acknowledge, callKey, report } from '../../services/visitWatch';
import { comeIn, petNames } from '../../services/visitWords';
import { VisitPicture } from '@/features/booking/components/VisitPicture';
import { Takeover } from './Takeover';

/** Narrower than this, "herein" or "waiting" would break at poster size. */
const POSTER_FROM_WIDTH = 340;
const POSTER_LETTERS = 10;
/** On a shorter screen a large picture would push the room out of sight. */
const PORTRAIT_FROM_HEIGHT = 700;

/** Only a call that is on a lit screen counts as seen. */
function useSeenReceipts(calls: Appointment[]): void {
  const visible = useInForeground();
  const online = useOnline();
  const unseen = calls.filter((call) => !call.callSeenAt);
  const unseenKeys = unseen.map(callKey).join();
  const send = useStableCallback(() => unseen.forEach((call) => void report(call, 'seen')));
  useEffect(() => (visible && online ? send() : undefined), [visible, online, unseenKeys, send]);
}

interface MessageProps {
  visits: Appointment[];
  text: string;
  /** It has the screen to itself. */
  large: boolean;
}

function Message({ visits, text, large }: MessageProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const poster =
    large &&
    width >= POSTER_FROM_WIDTH &&
    visits.every(({ room }) => bareRoom(room).length <= POSTER_LETTERS);
  const portrait = large && visits.length === 1 && height >= PORTRAIT_FROM_HEIGHT;
  return (
    <Column align="center" gap="lg" role="alert">
      <Inline justify="center">
        {visits.map((visit) => (
          <View key={visit.id} style={styles.halo}>
            <VisitPicture visit={visit} size={portrait ? 120 : 72} />
          </View>
        ))}
      </Inline>
      <Text variant={poster ? 'figure' : 'heading'} centered maxFontSizeMultiplier={1.2}>
        {petNames(visits)}
      </Text>
      <Text variant={poster ? 'poster' : 'figure'} heading={1} centered maxFontSizeMultiplier={1}>
        {text}
      </Text>
    </Column>
  );
}

export function CalledView({
  calls,
  takenBack,
}: Record<'calls' | 'takenBack', Appointment[]>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useSeenReceipts(calls);
  useStayAwake();
  useEffect(() => Keyboard.dismiss(), []);

  const called = calls.length > 0;
  const sentences = [...new Set(calls.map(comeIn))];
  const large = sentences.length + Math.min(takenBack.length, 1) === 1;
  return (
    <Takeover label={t(called ? 'checkin.call.title' : 'checkin.call.keepWaiting')}>
      <View
        // Takes the first focus, so that a key meant for the page behind answers nothing.
        tabIndex={-1}
        style={[
          styles.screen,
          called ? styles.called : styles.takenBack,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={[styles.disc, styles.upperDisc]} />
        <View style={[styles.disc, styles.lowerDisc]} />
        <ScrollView tabIndex={0} contentContainerStyle={[styles.column, styles.messages]}>
          {sentences.map((text) => {
            const visits = calls.filter((call) => comeIn(call) === text);
            return <Message key={text} visits={visits} text={text} large={large} />;
          })}
          {takenBack.length > 0 && (
            <Column gap="lg">
              <Message visits={takenBack} text={t('checkin.call.keepWaiting')} large={large} />
              <Text variant="reading" centered>
                {t('checkin.call.takenBack')}
              </Text>
            </Column>
          )}
        </ScrollView>
        <View style={styles.column}>
          <Button
            variant={called ? 'outline' : 'primary'}
            icon={called ? 'walk-outline' : undefined}
            label={t(called ? 'checkin.call.onMyWay' : 'checkin.call.understood')}
            onPress={acknowledge}
            style={styles.answer}
          />
        </View>
      </View>
    </Takeover>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  called: { backgroundColor: palette.periwinkle },
  takenBack: { backgroundColor: palette.cream },
  disc: { backgroundColor: palette.glaze, borderRadius: corner.round, position: 'absolute' },
  upperDisc: { height: 380, right: -150, top: -130, width: 380 },
  lowerDisc: { bottom: -40, height: 280, left: -130, width: 280 },
  column: { alignSelf: 'center', maxWidth: measure.column, padding: space.gutter, width: '100%' },
  messages: { flexGrow: 1, gap: space.air, justifyContent: 'center' },
  halo: { backgroundColor: palette.white, borderRadius: corner.round, padding: space.xs },
  answer: { marginBottom: space.sm, minHeight: 72 },
});
