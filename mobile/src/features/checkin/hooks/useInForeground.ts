import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const inForeground = (): boolean => !['background', 'inactive'].includes(AppState.currentState);

/** False on a locked phone, behind another app and in a hidden browser tab. */
export function useInForeground(): boolean {
  return useSyncExternalStore(subscribe, inForeground);
}
