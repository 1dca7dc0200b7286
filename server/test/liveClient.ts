import { LIVE_PATH } from '@vetpractice/contract/live';
import WebSocket from 'ws';

/** Resolves once the server has said `ready`, or has closed the socket. */
export async function openLive(url: string, token: string) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api${LIVE_PATH}`);
  const events: Record<string, unknown>[] = [];
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  socket.on('error', () => {});
  socket.on('open', () => socket.send(JSON.stringify({ token })));
  socket.on('message', (frame) => events.push(JSON.parse(String(frame))));

  /** The first event, past or coming, that has these fields. */
  async function waitFor(fields: object) {
    const matches = (event: Record<string, unknown>) =>
      Object.entries(fields).every(([key, value]) => event[key] === value);
    while (!events.some(matches)) await new Promise((resolve) => socket.once('message', resolve));
    return events.find(matches);
  }

  await Promise.race([waitFor({ type: 'ready' }), closed]);
  return { events, waitFor, closed, close: () => socket.close() };
}
