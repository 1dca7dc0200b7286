import type { Appointment } from '@vetpractice/contract/booking';

import { useFormat, usePractice } from '@/hooks';

/** "Tomorrow, 09:00" on the clock of the visit's practice. */
export function useWhen({ start, practiceId }: Pick<Appointment, 'start' | 'practiceId'>): string {
  const format = useFormat();
  const practice = usePractice(practiceId);
  return practice ? format.dateTime(start, practice) : format.stamp(start);
}
