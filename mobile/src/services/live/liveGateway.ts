import { create } from 'zustand';

import { refreshAfterLiveChange, refreshEverything, refreshSubjects } from '../queries';
import { openChannel } from './channel';
import { createLocalPushGateway } from './PushGateway';
import type { PushGateway } from './PushGateway';

/** How long after the start the first reads still count as new. */
const FRESH_FOR_MS = 5000;

const gateway = createLocalPushGateway('live');

/** The gateway that ships: the server's messages reach it over the app's own WebSocket. */
export const pushGateway: PushGateway = gateway;

export const useLiveStatus = create(() => ({ silent: true }));

gateway.onMessage((event) => {
  if (event.type === 'changed') refreshAfterLiveChange(event.subject);
  if (event.type === 'called') refreshSubjects(['appointment']);
});

/** Feeds the gateway, for a user's or a display's token, until the returned function is called. */
export function connectLive(token: string, onUnauthorized: () => void): () => void {
  let freshUntil = Date.now() + FRESH_FOR_MS;
  return openChannel(token, {
    onUnauthorized,
    onSilent: (silent) => useLiveStatus.setState({ silent }),
    onEvent: (event) => {
      if (event.type === 'ready') {
        // At the start every read is new, and only a call in between would matter.
        if (Date.now() < freshUntil) refreshSubjects(['appointment']);
        else refreshEverything();
        freshUntil = 0;
      }
      gateway.deliver(event);
    },
  });
}
