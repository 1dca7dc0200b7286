import { tzOffset } from '@date-fns/tz';
import { DAY_MS, MINUTE_MS, toInstant, type ZoneOffsets } from '@vetpractice/contract/time';

const FIRST = Date.UTC(2015, 0);
const LAST = Date.UTC(2050, 0);
const STEP = 16 * DAY_MS;

/** The zone's usual spelling, or null if there is no such zone. */
export function knownZone(typed: string): string | null {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: typed.trim() }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

function findOffsets(zone: string): ZoneOffsets {
  const at = (epochMs: number): number => tzOffset(zone, new Date(epochMs));
  let minutes = at(FIRST);
  const offsets = [{ from: toInstant(FIRST), minutes }];
  for (let start = FIRST; start < LAST; start += STEP) {
    if (at(start + STEP) === minutes) continue;
    let [before, after] = [start, start + STEP];
    while (after - before > MINUTE_MS) {
      const middle = before + Math.floor((after - before) / MINUTE_MS / 2) * MINUTE_MS;
      if (at(middle) === minutes) before = middle;
      else after = middle;
    }
    minutes = at(after);
    offsets.push({ from: toInstant(after), minutes });
  }
  return offsets;
}

const offsetsByZone = new Map<string, ZoneOffsets>();

export function zoneOffsets(zone: string): ZoneOffsets {
  const offsets = offsetsByZone.get(zone) ?? findOffsets(zone);
  offsetsByZone.set(zone, offsets);
  return offsets;
}
