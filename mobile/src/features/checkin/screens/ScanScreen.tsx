import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout, Text } from '@/components/common';
import { Page } from '@/components/layout';
import { useOnline } from '@/hooks';
import { openSystemSettings } from '@/services/systemSettings';

import { CodeEntry } from '../components/scan/CodeEntry';
import { Refusals } from '../components/scan/Refusals';
import { ScanCamera } from '../components/scan/ScanCamera';
import type { CameraProblem } from '../components/scan/Viewfinder';
import { type Checkin, useCheckin } from '../hooks/useCheckin';

function Failure({ failure, restart }: Checkin): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  if (!online) {
    return <Callout icon="cloud-offline-outline" message={t('checkin.scan.needsConnection')} />;
  }
  if (!failure) return null;
  return (
    <Callout
      tone="bad"
      title={failure.text}
      message={t(failure.wrongCode ? 'checkin.scan.invalidText' : 'checkin.scan.askReception')}
      action={failure.wrongCode ? undefined : { label: t('common.retry'), onPress: restart }}
    />
  );
}

function NoCamera({ problem }: { problem: CameraProblem }): ReactElement {
  const { t } = useTranslation();
  const settings = problem === 'denied' && openSystemSettings;
  const advice = problem === 'denied' && !settings ? 'deniedInBrowser' : problem;
  return (
    <Callout
      icon="videocam-off-outline"
      title={t(`checkin.scan.${problem}`)}
      message={t(`checkin.scan.${advice}Text`)}
      action={settings ? { label: t('checkin.scan.openSettings'), onPress: settings } : undefined}
    />
  );
}

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const checkin = useCheckin();
  const inFront = useIsFocused();
  const [typing, setTyping] = useState(false);
  const { outcome } = checkin;

  if (outcome) {
    const onward =
      outcome.checkedIn.length > 0
        ? { label: t('checkin.refused.toQueue'), onPress: () => router.replace('/waiting') }
        : { label: t('checkin.scan.again'), onPress: checkin.restart };
    return (
      <Page title={t('checkin.checkIn')} footer={<Button variant="secondary" {...onward} />}>
        <Refusals {...outcome} />
      </Page>
    );
  }

  const switchEntry = (
    <Button
      variant="secondary"
      icon={typing ? 'qr-code-outline' : 'keypad-outline'}
      label={t(typing ? 'checkin.scan.useCamera' : 'checkin.scan.typeCode')}
      busy={checkin.busy && !typing}
      onPress={() => {
        checkin.restart();
        setTyping(!typing);
      }}
    />
  );
  return (
    <Page title={t('checkin.checkIn')}>
      {typing && (
        <>
          <Failure {...checkin} />
          <CodeEntry autoFocus onEnter={checkin.enter} />
          {switchEntry}
        </>
      )}
      {!typing && inFront && (
        <ScanCamera
          onCode={checkin.scan}
          frame={(picture) => (
            <>
              <Text variant="pageTitle" heading={2} centered>
                {t('checkin.scan.prompt')}
              </Text>
              {picture}
              <Failure {...checkin} />
              {switchEntry}
            </>
          )}
          fallback={(problem) => (
            <>
              <NoCamera problem={problem} />
              <Failure {...checkin} />
              <CodeEntry onEnter={checkin.enter} />
            </>
          )}
        />
      )}
    </Page>
  );
}
