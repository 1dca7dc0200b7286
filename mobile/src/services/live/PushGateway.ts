import { updateMe } from '@vetpractice/contract/auth';
import type { LiveEvent } from '@vetpractice/contract/live';

import { callApi } from '../api';
import { updateSessionUser, useSession } from '../session';

export interface PushGateway {
  /** Stores this user's push token on the server, and gives it. */
  register: () => Promise<string>;
  /** Returns the function that stops listening. */
  onMessage: (handler: (payload: LiveEvent) => void) => () => void;
  send: (userId: string, payload: LiveEvent) => void;
}

export interface LocalPushGateway extends PushGateway {
  /** Hands a message to every handler, whoever is signed in. */
  deliver: (payload: LiveEvent) => void;
}

/** Delivers by in-process event. `transport` names what feeds it, in the stored token. */
export function createLocalPushGateway(transport = 'local'): LocalPushGateway {
  const handlers = new Set<(payload: LiveEvent) => void>();
  const deliver = (payload: LiveEvent): void =>
    [...handlers].forEach((handler) => handler(payload));

  return {
    deliver,
    async register() {
      const { user } = useSession.getState();
      const pushToken = `${transport}:${user?.id}`;
      if (user?.pushToken !== pushToken) {
        updateSessionUser(await callApi(updateMe, { body: { pushToken } }));
      }
      return pushToken;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    send(userId, payload) {
      if (userId === useSession.getState().user?.id) deliver(payload);
    },
  };
}
