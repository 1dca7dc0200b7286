import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { notifier } from './notifier';
import type { NotificationPermission } from './types';

const useKnown = create<{ permission?: NotificationPermission }>(() => ({}));

function remember(permission: NotificationPermission): NotificationPermission {
  useKnown.setState({ permission });
  return permission;
}

/** Shows the system's question, if it may still be asked. */
export async function askToNotify(): Promise<NotificationPermission> {
  return remember(await notifier.requestPermission());
}

/** Undefined until read. It is read again on each return from the system's settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  useEffect(() => {
    const read = (): void => void notifier.permission().then(remember);
    read();
    const appState = AppState.addEventListener('change', read);
    return () => appState.remove();
  }, []);
  return useKnown((known) => known.permission);
}
