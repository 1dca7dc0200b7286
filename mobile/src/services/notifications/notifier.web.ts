import { DAY_MS, msBetween } from '@vetpractice/contract/time';
import type { Instant } from '@vetpractice/contract/time';

import { now } from '@/utils/clock';

import type { LocalNotification, NotificationPermission, Notifier } from './types';

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const shown = new Map<string, Notification>();
const tapListeners = new Set<(target: string) => void>();

/** Safari on an iPhone has no `Notification`. */
function permission(): NotificationPermission {
  const state = 'Notification' in window ? Notification.permission : 'denied';
  return state === 'default' ? 'undecided' : state;
}

function dismiss(id: string): void {
  shown.get(id)?.close();
  shown.delete(id);
}

function show({ id, kind, title, body, target }: LocalNotification): void {
  if (permission() !== 'granted') return;
  dismiss(id);
  try {
    const notification = new Notification(title, { body, requireInteraction: kind === 'call' });
    notification.onclick = () => {
      window.focus();
      dismiss(id);
      tapListeners.forEach((listener) => listener(target));
    };
    shown.set(id, notification);
  } catch {
    // Chrome on Android grants the permission, but shows notifications only for a service worker.
  }
}

function cancel(id: string): void {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

/** A day at a time, because a timer overflows after 24 days. */
function schedule(notification: LocalNotification, at: Instant): void {
  cancel(notification.id);
  const left = msBetween(now(), at);
  if (left <= 0) return show(notification);
  const timer = setTimeout(() => schedule(notification, at), Math.min(left, DAY_MS));
  timers.set(notification.id, timer);
}

export const notifier: Notifier = {
  permission: async () => permission(),
  async requestPermission() {
    if (permission() === 'undecided') await Notification.requestPermission();
    return permission();
  },
  show: async (notification) => show(notification),
  schedule: async (notification, at) => schedule(notification, at),
  scheduledIds: async () => [...timers.keys()],
  cancel: async (id) => cancel(id),
  dismiss: async (id) => dismiss(id),
  async clear() {
    [...timers.keys()].forEach(cancel);
    [...shown.keys()].forEach(dismiss);
  },
  onTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
