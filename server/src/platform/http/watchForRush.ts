import type { Server } from 'node:http';

const REQUESTS = 20;
const WITHIN_MS = 100;

/** Tells whether requests are pouring in just now. */
export function watchForRush(server: Server): () => boolean {
  const latestArrivals: number[] = Array(REQUESTS).fill(-Infinity);
  server.on('request', () => {
    latestArrivals.shift();
    latestArrivals.push(performance.now());
  });
  return () => performance.now() - Math.min(...latestArrivals) < WITHIN_MS;
}
