import { queueCutoff } from '@vetpractice/contract/checkin';
import { msBetween } from '@vetpractice/contract/time';
import { AppState } from 'react-native';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';

import { palette } from '@/constants';
import { i18n } from '@/locales';
import { pushGateway } from '@/services/live';
import { openChannel } from '@/services/live/channel';
import { refreshSubjects } from '@/services/queries';
import { endSession, useSession } from '@/services/session';
import { now } from '@/utils/clock';

import { useWatched, watchVisits } from './visitWatch';
import { standing } from './visitWords';

/** A foreground service keeps the process from being frozen, and with it the live channel. */
export const WAITS_IN_BACKGROUND: boolean = true;

const ID = 'waiting';

/** The notification's text while the service runs. */
let shown: string | undefined;
let endTask: (() => void) | undefined;

// The screens and their socket go when the app is swiped away, so the service has its own.
notifee.registerForegroundService(() => {
  const { token, user } = useSession.getState();
  if (!token || !user || shown === undefined) return notifee.stopForegroundService();
  endTask?.();
  const stopWatching = watchVisits();
  const hangUp = openChannel(token, {
    onEvent(event) {
      if (event.type === 'ready') refreshSubjects(['appointment']);
      else pushGateway.send(user.id, event);
    },
    onSilent: () => undefined,
    onUnauthorized: () => void endSession(),
  });
  return new Promise((resolve) => {
    endTask = () => {
      endTask = undefined;
      hangUp();
      stopWatching();
      resolve();
    };
  });
});

// A tap only opens the app, but the library warns when nothing listens.
notifee.onBackgroundEvent(async () => undefined);

async function follow(): Promise<void> {
  const { visits } = useWatched.getState();
  if (visits.length === 0) {
    if (shown === undefined) return;
    shown = undefined;
    endTask?.();
    return notifee.stopForegroundService();
  }

  const body = visits.map((visit) => `${visit.petName}: ${standing(visit)}`).join(' · ');
  // Android lets only a visible app start the service.
  if (body === shown || (shown === undefined && AppState.currentState === 'background')) return;
  const lastsMs = visits.map(({ checkedInAt }) => msBetween(queueCutoff(now()), checkedInAt ?? ''));
  shown = body;
  await notifee.createChannel({
    id: ID,
    name: i18n.t('checkin.channels.waiting'),
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: ID,
    title: i18n.t('checkin.waiting.checkedIn'),
    // Android reads a notification's text as HTML.
    body: body.replaceAll('&', '&amp;').replaceAll('<', '&lt;'),
    android: {
      channelId: ID,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
      ongoing: true,
      onlyAlertOnce: true,
      timeoutAfter: Math.max(...lastsMs, 1),
      smallIcon: 'notification_icon',
      color: palette.deepBlue,
      pressAction: { id: 'default' },
    },
  });
}

let steps = Promise.resolve();

/** One step at a time, so that a stop can't overtake its start. A refused start is tried again. */
function queueStep(): void {
  steps = steps.then(follow).catch(() => (shown = undefined));
}

useWatched.subscribe(queueStep);
AppState.addEventListener('change', queueStep);
