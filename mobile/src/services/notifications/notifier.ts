import * as Notifications from 'expo-notifications';

import { i18n } from '@/locales';

import { CALL_VIBRATION } from './callVibration';
import type { LocalNotification, NotificationPermission, Notifier } from './types';

/** Bundled by the expo-notifications plugin. */
const CALL_SOUND = 'call.wav';

// In the foreground the Called screen rings itself, so a call only goes into the list.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => {
    const loud = request.content.data?.kind !== 'call';
    return {
      shouldShowBanner: loud,
      shouldPlaySound: loud,
      shouldShowList: true,
      shouldSetBadge: false,
    };
  },
});

/** Android fixes a channel's sound and importance when it is made; only its name can change. */
async function ensureChannel(kind: LocalNotification['kind']): Promise<void> {
  await Notifications.setNotificationChannelAsync(kind, {
    name: i18n.t(`checkin.channels.${kind}`),
    importance: Notifications.AndroidImportance.DEFAULT,
    ...(kind === 'call' && {
      importance: Notifications.AndroidImportance.MAX,
      sound: CALL_SOUND,
      vibrationPattern: CALL_VIBRATION,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    }),
  });
}

async function post(
  { id, kind, title, body, target }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await ensureChannel(kind);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { kind, target },
      sound: kind === 'call' ? CALL_SOUND : 'default',
      interruptionLevel: kind === 'call' ? 'timeSensitive' : 'active',
    },
    trigger,
  });
}

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undecided' : 'denied';
}

export const notifier: Notifier = {
  permission: async () => toPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    // Android asks only once the app has a channel.
    await ensureChannel('call');
    return toPermission(await Notifications.requestPermissionsAsync());
  },
  show: (notification) => post(notification, { channelId: notification.kind }),
  schedule: (notification, at) =>
    post(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(at),
      channelId: notification.kind,
    }),
  scheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map((each) => each.identifier),
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  onTap(listener) {
    const take = (response: Notifications.NotificationResponse | null): void => {
      const target = response?.notification.request.content.data?.target;
      if (typeof target !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(target);
    };
    take(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    return () => subscription.remove();
  },
};
