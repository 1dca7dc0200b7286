import type { Instant } from '@vetpractice/contract/time';

export type NotificationPermission = 'granted' | 'undecided' | 'denied';

export interface LocalNotification {
  /** One with the same id replaces it. */
  id: string;
  /** A call is time-sensitive and has its own sound. */
  kind: 'call' | 'reminder';
  title: string;
  body: string;
  /** The app's path that a tap opens. */
  target: string;
}

/** Local notifications only: nothing here asks a vendor for a push token. */
export interface Notifier {
  permission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  show: (notification: LocalNotification) => Promise<void>;
  /** A browser keeps it only while the page is open. */
  schedule: (notification: LocalNotification, at: Instant) => Promise<void>;
  scheduledIds: () => Promise<string[]>;
  /** Of one that is scheduled. */
  cancel: (id: string) => Promise<void>;
  /** Of one that is shown. */
  dismiss: (id: string) => Promise<void>;
  clear: () => Promise<void>;
  /** Also tells of the tap that started the app. Returns the function that stops listening. */
  onTap: (listener: (target: string) => void) => () => void;
}
