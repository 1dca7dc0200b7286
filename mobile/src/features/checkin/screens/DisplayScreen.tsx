import { getDisplayedPractice, stopDisplay } from '@vetpractice/contract/checkin';
import { MINUTE_MS } from '@vetpractice/contract/time';
import { Redirect, router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MessageView, NoDataView, PillButton, WaitView } from '@/components/common';
import { confirm } from '@/components/modal';
import { palette, space } from '@/constants';
import { useLiveConnection, useRead, useStableCallback } from '@/hooks';
import { callApi, hasCode } from '@/services/api';
import { queryClient, readKey } from '@/services/queries';
import { useSession } from '@/services/session';

import { CodePoster } from '../components/display/CodePoster';
import { useStayAwake } from '../hooks/useStayAwake';
import { displayToken } from '../services/displayToken';

function RunningDisplay({ token, onEnd }: { token: string; onEnd: () => void }): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const query = useRead(
    getDisplayedPractice,
    {},
    { token, persist: false, refetchInterval: MINUTE_MS },
  );
  useLiveConnection(token, onEnd);
  useStayAwake();
  const revoked = hasCode(query.error, 'unauthorized');
  useEffect(() => (revoked ? onEnd() : undefined), [revoked, onEnd]);
  useEffect(
    () => () => queryClient.removeQueries({ queryKey: readKey(getDisplayedPractice, {}) }),
    [],
  );

  async function stop(): Promise<void> {
    const agreed = await confirm({
      title: t('checkin.display.stopTitle'),
      message: t('checkin.display.stopText'),
      confirmLabel: t('checkin.display.stop'),
      destructive: true,
    });
    if (!agreed) return;
    await Promise.allSettled([callApi(stopDisplay, {}, { token })]);
    onEnd();
  }

  if (!query.data) return <NoDataView query={query} />;
  const across = width > height;
  const qrSize = across
    ? Math.min(height * 0.72, width * 0.44)
    : Math.min(width * 0.72, height * 0.46);
  return (
    <CodePoster practice={query.data} qrSize={Math.round(qrSize)} across={across}>
      <PillButton outlined label={t('checkin.display.stop')} onPress={() => void stop()} />
    </CodePoster>
  );
}

/** Stands in a public room, on a token that reads nothing but what it shows. */
export function DisplayScreen(): ReactElement {
  const { t } = useTranslation();
  const signedIn = useSession((session) => session.user !== null);
  const [token, setToken] = useState<string | null>();
  useEffect(() => void displayToken.read().then(setToken), []);
  const end = useStableCallback(() => {
    setToken(null);
    void displayToken.forget();
  });

  // A device on which someone is signed in must not look like a display.
  if (signedIn) return <Redirect href="/staff/displays" />;
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.centre}>
        {token === undefined && <WaitView />}
        {token && <RunningDisplay token={token} onEnd={end} />}
        {token === null && (
          <MessageView
            icon="tv-outline"
            tone="info"
            title={t('checkin.display.offTitle')}
            message={t('checkin.display.offText')}
            action={{
              label: t('checkin.display.signIn'),
              onPress: () => router.replace('/welcome'),
            }}
          />
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: palette.cream, flex: 1 },
  centre: { flexGrow: 1, justifyContent: 'center', padding: space.air },
});
