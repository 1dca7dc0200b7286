import type { WebSocket } from 'ws';

const SOCKETS_A_TURN = 25;

/** Tells a crowd a few sockets at a time, so that a call never waits behind thousands of writes. */
export class Broadcaster {
  /** A frame that is still waiting is not added again. */
  private readonly waiting = new Map<WebSocket, Set<string>>();

  send(sockets: WebSocket[], frame: string): void {
    if (sockets.length <= SOCKETS_A_TURN) {
      for (const socket of sockets) socket.send(frame);
      return;
    }
    if (this.waiting.size === 0) setImmediate(() => this.sendSome());
    for (const socket of sockets) {
      this.waiting.set(socket, (this.waiting.get(socket) ?? new Set<string>()).add(frame));
    }
  }

  private sendSome(): void {
    let served = 0;
    for (const [socket, frames] of this.waiting) {
      if (served++ === SOCKETS_A_TURN) return void setImmediate(() => this.sendSome());
      this.waiting.delete(socket);
      for (const frame of frames) socket.send(frame);
    }
  }
}
