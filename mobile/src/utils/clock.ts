import { toInstant } from '@vetpractice/contract/time';
import type { Instant, ZoneOffsets } from '@vetpractice/contract/time';
import { create } from 'zustand';

/** A `Date` header has whole seconds, so a smaller difference says nothing. */
const TOLERANCE_MS = 5000;

/** How far the server's clock is ahead of this device's. */
export const useClockCorrection = create(() => ({ ms: 0 }));

/** The server's time, as far as it is known: its clock decides. */
export function now(): Instant {
  return toInstant(Date.now() + useClockCorrection.getState().ms);
}

/** Corrects `now` by the `Date` header of the reply to a request sent at `sentAt`, device time. */
export function followServerClock(header: unknown, sentAt: number): void {
  const serverTime = Date.parse(String(header));
  const ms = serverTime - Date.now();
  const uncertainty = Math.abs(Date.now() - sentAt) + TOLERANCE_MS;
  if (Math.abs(ms - useClockCorrection.getState().ms) > uncertainty) {
    useClockCorrection.setState({ ms: Math.abs(ms) > uncertainty ? ms : 0 });
  }
}

/** The device's own zone at that instant, in the shape of a practice's `offsets`. */
export function deviceOffsets(instant: Instant): ZoneOffsets {
  return [{ from: instant, minutes: -new Date(instant).getTimezoneOffset() }];
}
