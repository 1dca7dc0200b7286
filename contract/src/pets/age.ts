import { daysBetween, type CalendarDate } from '../time';

export interface Age {
  unit: 'days' | 'weeks' | 'months' | 'years';
  count: number;
}

/** An age as people say it: a puppy's in weeks, a young animal's in months. */
export function ageOn(day: CalendarDate, birthDate: CalendarDate): Age {
  const monthNumber = (date: CalendarDate): number =>
    Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  const months =
    monthNumber(day) - monthNumber(birthDate) - (day.slice(8) < birthDate.slice(8) ? 1 : 0);
  if (months >= 24) return { unit: 'years', count: Math.floor(months / 12) };
  if (months >= 4) return { unit: 'months', count: months };
  const days = Math.max(0, daysBetween(birthDate, day));
  return days < 14 ? { unit: 'days', count: days } : { unit: 'weeks', count: Math.floor(days / 7) };
}
