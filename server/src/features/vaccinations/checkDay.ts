import type { Pet } from '@vetpractice/contract/pets';
import type { CalendarDate } from '@vetpractice/contract/time';
import { dayProblem, type DayProblem } from '@vetpractice/contract/vaccinations';

import type { Context } from '../../platform/context';
import { InvalidField } from '../../platform/refusal';
import { todayAt } from '../practice/readPractice';

const MESSAGES: Record<DayProblem, string> = {
  day_in_future: 'This day is in the future',
  day_before_birth: "This day is before the pet's birth",
  day_after_death: "This day is after the pet's death",
};

/** Refuses a day outside the pet's life so far. Left out, the day is today at the practice. */
export async function checkDay(
  context: Context,
  pet: Pet,
  field: string,
  day: CalendarDate | undefined,
): Promise<CalendarDate> {
  const today = await todayAt(context, pet.practiceId);
  const problem = dayProblem(day ?? today, pet, today);
  if (problem) throw new InvalidField(field, problem, MESSAGES[problem]);
  return day ?? today;
}
