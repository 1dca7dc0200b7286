import type { Appointment } from '@vetpractice/contract/booking';
import { AccessibilityInfo } from 'react-native';

import { i18n } from '@/locales';
import { notifier } from '@/services/notifications';

import { playCallSound } from './callSound';
import { comeIn } from './visitWords';

const notificationId = (visit: Appointment): string => `call/${visit.id}`;

function tell(visit: Appointment, body: string): Promise<void> {
  const title = visit.petName;
  AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
  return notifier.show({
    id: notificationId(visit),
    kind: 'call',
    title,
    body,
    target: '/waiting',
  });
}

/** Every way of reaching the owner is tried, whichever of them the device refuses. */
export function alertCall(visit: Appointment): void {
  void Promise.allSettled([playCallSound(), tell(visit, comeIn(visit))]);
}

export function alertTakenBack(visit: Appointment): void {
  void Promise.allSettled([tell(visit, i18n.t('checkin.call.keepWaiting'))]);
}

export function withdrawAlert(visit: Appointment): void {
  void notifier.dismiss(notificationId(visit));
}
