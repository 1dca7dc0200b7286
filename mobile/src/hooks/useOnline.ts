import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { toast } from 'sonner-native';

import { errorCodeText } from '@/services/api';

const isOnline = (): boolean => onlineManager.isOnline();

/** False with no network, and also while the server does not answer. */
export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, isOnline);
}

/** For an action that needs the server: offline it shows the toast and gives false. */
export function requireOnline(): boolean {
  if (!isOnline()) toast.error(errorCodeText('offline'), { id: 'offline' });
  return isOnline();
}
