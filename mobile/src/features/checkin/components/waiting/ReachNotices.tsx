import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common';
import { useOnline } from '@/hooks';
import { askToNotify, useNotificationPermission } from '@/services/notifications';
import { openSystemSettings } from '@/services/systemSettings';

import { WAITS_IN_BACKGROUND } from '../../services/waitingService';

/** Whatever stands between the owner and their call. */
export function ReachWarnings(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const permission = useNotificationPermission();
  const mayAsk = permission === 'undecided';
  useEffect(() => {
    if (mayAsk) void askToNotify();
  }, [mayAsk]);

  const turnOn = mayAsk ? () => void askToNotify() : openSystemSettings;
  return (
    <>
      {!online && (
        <Callout
          tone="bad"
          icon="cloud-offline-outline"
          title={t('checkin.waiting.unreachable')}
          message={t('checkin.waiting.unreachableText')}
        />
      )}
      {permission && permission !== 'granted' && (
        <Callout
          tone="attention"
          icon="notifications-off-outline"
          title={t('checkin.waiting.turnOn')}
          message={t(turnOn ? 'checkin.waiting.turnOnText' : 'checkin.waiting.turnOnInBrowser')}
          action={
            turnOn ? { label: t('checkin.waiting.turnOnAction'), onPress: turnOn } : undefined
          }
        />
      )}
    </>
  );
}

export function KeepOpenAdvice(): ReactElement {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const advice = WAITS_IN_BACKGROUND && permission === 'granted' ? 'mayLock' : 'keepOpen';
  return (
    <Callout
      icon="phone-portrait-outline"
      title={t(`checkin.waiting.${advice}`)}
      message={t(`checkin.waiting.${advice}Text`)}
    />
  );
}
