import { toInstant } from '@vetpractice/contract/time';
import type { Instant, ZoneOffsets } from '@vetpractice/contract/time';

export function now(): Instant {
  return toInstant(Date.now());
}

/** The device's own zone at that instant, in the shape of a practice's `offsets`. */
export function deviceOffsets(instant: Instant): ZoneOffsets {
  return [{ from: instant, minutes: -new Date(instant).getTimezoneOffset() }];
}
