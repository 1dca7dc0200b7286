import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { showToast } from '@/components/modal/showToast';
import { errorCodeText } from '@/services/api';

const isOnline = (): boolean => onlineManager.isOnline();

/** False with no network, and also while the server does not answer. */
export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, isOnline);
}

/** For an action that needs the server: offline it shows the toast and gives false. */
export function requireOnline(): boolean {
  if (!isOnline()) showToast(errorCodeText('offline'), 'bad');
  return isOnline();
}
