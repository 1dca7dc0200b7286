import {
  CLOSE_UNAUTHORIZED,
  HEARTBEAT_MS,
  liveHelloSchema,
  type LiveEvent,
} from '@vetpractice/contract/live';
import type { WebSocket } from 'ws';

import type { Principal } from '../caller';
import type { Context } from '../context';
import type { Listener } from '../database/types';
import type { Authenticate } from '../http/route';
import { Broadcaster } from './broadcaster';
import type { Announcement, Topic } from './publish';

const CLOSE_TRY_AGAIN = 1013;
const HELLO_WITHIN_MS = 10_000;
const SILENT_BEATS_ALLOWED = 3;

interface Connection {
  socket: WebSocket;
  token: string;
  topics: Topic[];
  silentBeats: number;
  /** How many checks of its token have begun. */
  checks: number;
}

function topicsOf(principal: Principal): Topic[] {
  const session: Topic = `session:${principal.sessionId}`;
  if (principal.kind === 'display') return [session, `display:${principal.practiceId}`];
  return [
    session,
    `user:${principal.userId}`,
    ...principal.links.map((link): Topic => `practice:${link.practiceId}`),
    ...principal.clientIds.map((id): Topic => `client:${id}`),
    ...principal.staffPracticeIds.map((id): Topic => `staff:${id}`),
  ];
}

function tokenIn(frame: string): string {
  try {
    return liveHelloSchema.parse(JSON.parse(frame)).token;
  } catch {
    return '';
  }
}

const frameOf = (event: LiveEvent): string => JSON.stringify(event);

function beat(connection: Connection): void {
  const { socket, topics } = connection;
  if (connection.silentBeats++ >= SILENT_BEATS_ALLOWED) socket.terminate();
  else if (topics.length > 0) {
    // The ping finds a dead phone; the frame lets the app, which sees no pings, find a dead server.
    socket.ping();
    socket.send(frameOf({ type: 'heartbeat' }));
  }
}

/** This process's open sockets. It hands each announcement to those that may hear it. */
export class LiveHub implements Listener {
  private readonly connections = new Set<Connection>();
  private readonly byTopic = new Map<Topic, Set<Connection>>();
  private readonly broadcaster = new Broadcaster();
  private accessChanges = 0;

  constructor(
    private readonly context: Context,
    private readonly authenticate: Authenticate,
  ) {}

  accept(socket: WebSocket): void {
    const deadline = setTimeout(() => socket.close(CLOSE_TRY_AGAIN), HELLO_WITHIN_MS).unref();
    socket.once('message', (frame) => {
      clearTimeout(deadline);
      const token = tokenIn(String(frame));
      const connection = { socket, token, topics: [], silentBeats: 0, checks: 0 };
      this.connections.add(connection);
      socket.on('pong', () => (connection.silentBeats = 0));
      // A timer of its own, so that thousands don't beat at once.
      const heartbeat = setInterval(beat, HEARTBEAT_MS, connection).unref();
      socket.once('close', () => {
        clearInterval(heartbeat);
        this.connections.delete(connection);
        this.subscribe(connection, []);
      });
      void this.admit(connection, { type: 'ready' });
    });
  }

  readonly onMessage = (payload: string): void => {
    const { to, event, recheck } = JSON.parse(payload) as Announcement;
    const hearers = [...new Set(to.flatMap((topic) => [...(this.byTopic.get(topic) ?? [])]))];
    if (recheck) {
      this.accessChanges++;
      for (const connection of hearers) void this.admit(connection, event);
    } else {
      const sockets = hearers.map(({ socket }) => socket);
      this.broadcaster.send(sockets, frameOf(event));
    }
  };

  /** The app refetches when it reconnects, and so finds whatever was missed. */
  readonly onGap = (): void => {
    for (const { socket } of this.connections) socket.close(CLOSE_TRY_AGAIN);
  };

  private async admit(connection: Connection, greeting: LiveEvent): Promise<void> {
    const { socket, token } = connection;
    const changesBefore = this.accessChanges;
    const check = ++connection.checks;
    try {
      const principal = await this.authenticate(this.context, token);
      if (!this.connections.has(connection)) return;
      const isNew = connection.topics.length === 0;
      // An answer that was overtaken would give back what has been taken away since.
      if (check === connection.checks) {
        this.subscribe(connection, principal ? topicsOf(principal) : []);
      }
      // While it had no topics, the end of its token would have passed it by.
      if (principal && isNew && changesBefore !== this.accessChanges) {
        return await this.admit(connection, greeting);
      }
      if (principal) socket.send(frameOf(greeting));
      else socket.close(CLOSE_UNAUTHORIZED);
    } catch (err) {
      this.context.log.warn({ err }, 'live channel could not check a token');
      socket.close(CLOSE_TRY_AGAIN);
    }
  }

  private subscribe(connection: Connection, topics: Topic[]): void {
    for (const topic of connection.topics) {
      const hearers = this.byTopic.get(topic);
      hearers?.delete(connection);
      if (hearers?.size === 0) this.byTopic.delete(topic);
    }
    connection.topics = topics;
    for (const topic of topics) {
      this.byTopic.set(topic, (this.byTopic.get(topic) ?? new Set()).add(connection));
    }
  }
}
