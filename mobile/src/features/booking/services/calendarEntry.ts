import { endOf, type Appointment } from '@vetpractice/contract/booking';
import type { Practice } from '@vetpractice/contract/practice';
import type { Instant } from '@vetpractice/contract/time';

export interface CalendarEntry {
  id: string;
  title: string;
  start: Instant;
  end: Instant;
  timeZone: string;
  location: string;
  notes: string;
}

export function calendarEntry(visit: Appointment, practice: Practice): CalendarEntry {
  return {
    id: visit.id,
    title: `${visit.petName}: ${visit.reason}, ${practice.name}`,
    start: visit.start,
    end: endOf(visit),
    timeZone: practice.timezone,
    location: practice.address ?? practice.name,
    notes: [practice.name, practice.phone].filter(Boolean).join('\n'),
  };
}
