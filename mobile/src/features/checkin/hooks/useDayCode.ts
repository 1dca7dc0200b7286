import type { DayCode, DisplayedPractice } from '@vetpractice/contract/checkin';
import { type CalendarDate, dateAt } from '@vetpractice/contract/time';
import { useEffect, useState } from 'react';

import { useNow } from '@/hooks';

import { computeDayCode } from '../services/dayCode';

export type DatedCode = DayCode & { date: CalendarDate };

/** Turns over at the practice's midnight, with or without a connection. */
export function useDayCode({
  id,
  checkinSecret,
  offsets,
}: DisplayedPractice): DatedCode | undefined {
  const date = dateAt(useNow(1000), offsets);
  const [code, setCode] = useState<DatedCode>();
  useEffect(() => {
    let current = true;
    void computeDayCode(id, checkinSecret, date).then(
      (computed) => current && setCode({ ...computed, date }),
    );
    return () => void (current = false);
  }, [id, checkinSecret, date]);
  return code;
}
