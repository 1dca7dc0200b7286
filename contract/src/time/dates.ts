import { z } from 'zod';

import { because } from '../api';

/** A moment, as `Date.toISOString` writes it, so that two compare as strings. */
export type Instant = string;
/** A day with no time or zone: `YYYY-MM-DD`. */
export type CalendarDate = string;
/** A wall-clock time: `HH:mm`. */
export type TimeOfDay = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const inRange = (value: string): boolean => value >= '1900' && value < '2200';
const outOfRange = because('date_out_of_range', 'Enter a year from 1900 to 2199');

export const instantSchema = z
  .union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })], {
    error: 'Give a date, a time and its offset, such as 2027-01-06T09:30:00Z',
  })
  .refine(inRange, outOfRange)
  .transform((value): Instant => new Date(value).toISOString());
export const dateSchema = z.iso
  .date({ error: 'Give a date that exists, as YYYY-MM-DD', abort: true })
  .refine(inRange, outOfRange);
export const timeOfDaySchema = z.iso.time({
  precision: -1,
  error: 'Give a time as HH:mm',
  abort: true,
});

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function addMs(instant: Instant, ms: number): Instant {
  return toInstant(Date.parse(instant) + ms);
}

export function msBetween(from: Instant, to: Instant): number {
  return Date.parse(to) - Date.parse(from);
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return addMs(date, days * DAY_MS).slice(0, 10);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return msBetween(from, to) / DAY_MS;
}

/** 1 is Monday, 7 is Sunday. */
export function weekdayOf(date: CalendarDate): number {
  return new Date(date).getUTCDay() || 7;
}
