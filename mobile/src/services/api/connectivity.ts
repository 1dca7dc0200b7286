import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { sendRequest } from './client';
import { onNetworkChange } from './network';

const PROBE_EVERY_MS = 3000;

// Online means that our server answers, so the library's own listeners are turned off.
onlineManager.setEventListener(() => undefined);

/** Tracks the network and the foreground, and while offline keeps asking for the server. */
export function watchConnectivity(): () => void {
  let connected = true;
  let probing = false;

  const probe = (): void => {
    if (!connected || probing || onlineManager.isOnline()) return;
    probing = true;
    // The client records whether the server was reached; nothing else is wanted from the reply.
    void Promise.allSettled([sendRequest({ url: '/api/health' })]).then(() => (probing = false));
  };

  const timer = setInterval(probe, PROBE_EVERY_MS);
  const stopNetwork = onNetworkChange((isConnected) => {
    connected = isConnected;
    if (connected) probe();
    else onlineManager.setOnline(false);
  });
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    probe();
  });

  return () => {
    clearInterval(timer);
    stopNetwork();
    appState.remove();
  };
}
