import { CLOSE_UNAUTHORIZED, HEARTBEAT_MS } from '@vetpractice/contract/live';
import { AppState } from 'react-native';

import { useSession } from '../session';
import { openChannel } from './channel';
import { createLocalPushGateway } from './PushGateway';

let sockets: FakeSocket[];

/** Stands in for the network, so that minutes of silence take no time. */
class FakeSocket {
  sent: string[] = [];
  closed = false;
  constructor(readonly url: string) {
    sockets.push(this);
  }
  send = (frame: string) => this.sent.push(frame);
  close = () => (this.closed = true);
  hear = (event: object) => this.onmessage({ data: JSON.stringify(event) });
}

const newest = () => sockets.at(-1)!;
const listener = { onEvent: jest.fn(), onSilent: jest.fn(), onUnauthorized: jest.fn() };
let close: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  sockets = [];
  globalThis.WebSocket = FakeSocket;
  process.env.EXPO_PUBLIC_API_URL = 'https://practice.example/';
  close = openChannel('the-token', listener);
  newest().onopen();
  newest().hear({ type: 'ready' });
});

afterEach(() => close());

test('the token goes in the first frame, never in the address', () => {
  expect(newest().url).toBe('wss://practice.example/api/live');
  expect(newest().sent).toEqual(['{"token":"the-token"}']);
  expect(listener.onSilent).toHaveBeenLastCalledWith(false);
});

test('heartbeats keep a socket, and missing ones replace it', () => {
  for (let beat = 0; beat < 10; beat++) {
    jest.advanceTimersByTime(HEARTBEAT_MS);
    newest().hear({ type: 'heartbeat' });
  }
  expect(sockets).toHaveLength(1);

  jest.advanceTimersByTime(3 * HEARTBEAT_MS);
  expect(sockets.map((socket) => socket.closed)).toEqual([true, false]);
  expect(listener.onSilent).toHaveBeenLastCalledWith(true);
});

test('the first retry needs no timer, and later ones back off to at most 15 s', () => {
  newest().onclose({ code: 1006 });
  expect(sockets).toHaveLength(2);

  const waits = Array.from({ length: 8 }, () => {
    const failedAt = Date.now();
    newest().onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return Date.now() - failedAt;
  });
  expect(sockets).toHaveLength(10);
  expect(waits[0]).toBeLessThanOrEqual(500);
  expect(waits.at(-1)).toBeGreaterThanOrEqual(7500);
  expect(Math.max(...waits)).toBeLessThanOrEqual(15_000);
});

test('a return from the background reconnects, and a system dialog does not', () => {
  const [, changeTo] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  (['inactive', 'active'] as const).forEach(changeTo);
  expect(sockets).toHaveLength(1);
  (['inactive', 'background', 'inactive', 'active'] as const).forEach(changeTo);
  expect(sockets).toHaveLength(2);
});

test('an ended token is not tried again', () => {
  newest().onclose({ code: CLOSE_UNAUTHORIZED });
  jest.advanceTimersByTime(60_000);
  expect(listener.onUnauthorized).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('the local gateway delivers to the signed-in user alone', () => {
  useSession.setState({ user: { id: 'anna', language: 'en', links: [] } });
  const gateway = createLocalPushGateway();
  const handler = jest.fn();
  const stop = gateway.onMessage(handler);
  const call = { type: 'called', appointmentId: 'visit', room: '2', callCount: 1 } as const;

  gateway.send('ben', call);
  gateway.send('anna', call);
  stop();
  gateway.send('anna', call);
  expect(handler.mock.calls).toEqual([[call]]);
});
