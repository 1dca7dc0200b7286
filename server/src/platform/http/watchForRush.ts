import type { Server, ServerResponse } from 'node:http';

const REQUESTS_IN_A_RUSH = 8;

/** Tells whether many requests are under way just now. */
export function watchForRush(server: Server): () => boolean {
  let underWay = 0;
  server.on('request', (_request, response: ServerResponse) => {
    underWay++;
    response.once('close', () => underWay--);
  });
  return () => underWay >= REQUESTS_IN_A_RUSH;
}
