import type { Instant } from '@vetpractice/contract/time';

export interface Clock {
  now(): Instant;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };
