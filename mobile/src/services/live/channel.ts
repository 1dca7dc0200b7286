import { onlineManager } from '@tanstack/react-query';
import {
  CLOSE_UNAUTHORIZED,
  HEARTBEAT_MS,
  LIVE_PATH,
  liveEventSchema,
} from '@vetpractice/contract/live';
import type { LiveEvent } from '@vetpractice/contract/live';
import { AppState } from 'react-native';

import { serverOrigin } from '../api';

/** Two heartbeats may be missed before the socket counts as dead. */
const SILENCE_MS = 2.5 * HEARTBEAT_MS;
const FIRST_BACK_OFF_MS = 500;
const LONGEST_BACK_OFF_MS = 15_000;

export interface ChannelListener {
  onEvent: (event: LiveEvent) => void;
  /** True while nothing can arrive. */
  onSilent: (silent: boolean) => void;
  onUnauthorized: () => void;
}

/** Holds one socket to the server until the returned function is called. */
export function openChannel(token: string, listener: ChannelListener): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function after(ms: number, step: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(step, ms);
  }

  function hangUp(): void {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }
    socket = undefined;
    listener.onSilent(true);
  }

  function retry(): void {
    // The first retry uses no timer, because Android stops them in the background.
    if (failures++ === 0) return connect();
    hangUp();
    const backOff = Math.min(FIRST_BACK_OFF_MS * 2 ** (failures - 2), LONGEST_BACK_OFF_MS);
    after(backOff * (0.5 + Math.random() / 2), connect);
  }

  function receive(frame: string): void {
    after(SILENCE_MS, retry);
    // A newer server may send events that this app does not know.
    const event = liveEventSchema.safeParse(JSON.parse(frame)).data;
    if (event?.type === 'ready') {
      failures = 0;
      listener.onSilent(false);
    }
    if (event) listener.onEvent(event);
  }

  function connect(): void {
    hangUp();
    const opened = new WebSocket(`${serverOrigin().replace(/^http/, 'ws')}/api${LIVE_PATH}`);
    opened.onopen = () => opened.send(JSON.stringify({ token }));
    opened.onmessage = ({ data }) => receive(String(data));
    opened.onclose = ({ code }) => {
      if (code !== CLOSE_UNAUTHORIZED) return retry();
      close();
      listener.onUnauthorized();
    };
    socket = opened;
    after(SILENCE_MS, retry);
  }

  // A socket that died while the app was suspended may not say so for minutes.
  let away = false;
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active' && away) connect();
    if (state !== 'inactive') away = state === 'background';
  });
  const stopOnline = onlineManager.subscribe((online) => (online ? connect() : undefined));

  function close(): void {
    appState.remove();
    stopOnline();
    hangUp();
  }

  connect();
  return close;
}
