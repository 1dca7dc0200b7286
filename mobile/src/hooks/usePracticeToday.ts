import { dateAt, MINUTE_MS } from '@vetpractice/contract/time';
import type { CalendarDate } from '@vetpractice/contract/time';

import { usePractice } from './useAccount';
import { useNow } from './useNow';

/** The date at one of the user's practices, wherever the device is. */
export function usePracticeToday(practiceId: string): CalendarDate {
  return dateAt(useNow(MINUTE_MS), usePractice(practiceId)?.offsets ?? []);
}
