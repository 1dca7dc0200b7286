import type { Language } from '@vetpractice/contract/api';
import { dateSchema } from '@vetpractice/contract/time';
import type { CalendarDate, TimeOfDay } from '@vetpractice/contract/time';

/** What a person typed, or the code of the reason why it can't be read (see `errorCodeText`). */
export type Parsed<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: string };

const MONTH_NAMES = [
  'january januar jänner',
  'february februar',
  'march märz maerz mrz',
  'april',
  'may mai',
  'june juni',
  'july juli',
  'august',
  'september',
  'october oktober',
  'november',
  'december dezember',
].map((names) => names.split(' '));

const twoDigits = (number: string | number): string => String(number).padStart(2, '0');

function monthNamed(word: string): number {
  if (word.length < 3) return 0;
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;
}

function calendarDate(year: string, month: string | number, day: string): Parsed<CalendarDate> {
  if (year.length !== 4) return { error: 'date_short_year' };
  if (year < '1900' || year > '2199') return { error: 'date_out_of_range' };
  const value = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return dateSchema.safeParse(value).success ? { value } : { error: 'date_impossible' };
}

/** Reads 2027-01-06, 6.1.2027, 6 Jan 2027, January 6th, 2027 and, if it is clear, 25/12/2027. */
export function parseDate(typed: string, language: Language): Parsed<CalendarDate> {
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/, '$1');
  const [first, second, third, ...more] = text.match(/\d+|[a-zä]+/g) ?? [];
  if (!first || !second || !third || more.length > 0 || /\D/.test(third)) {
    return { error: 'date_unreadable' };
  }

  if (/\D/.test(first + second)) {
    const [word, day] = /\D/.test(first) ? [first, second] : [second, first];
    const month = monthNamed(word);
    if (!month || !/^\d\d?$/.test(day)) return { error: 'date_unreadable' };
    return calendarDate(third, month, day);
  }
  if (first.length === 4) return calendarDate(first, second, third);

  // Dots put the day first everywhere. In English, slashes and hyphens are used both ways.
  if (language === 'en' && !text.includes('.') && Number(first) <= 12) {
    if (Number(second) > 12) return calendarDate(third, first, second);
    if (Number(first) !== Number(second)) return { error: 'date_ambiguous' };
  }
  return calendarDate(third, second, first);
}

/** Reads 9, 930, 9:30, 9.30 Uhr and 2:30 pm. */
export function parseTime(typed: string): Parsed<TimeOfDay> {
  const parts = /^(\d\d?)(?:[:.,]?([0-5]\d))?(am|pm|uhr|h)?$/.exec(
    typed.normalize('NFKC').toLowerCase().replace(/\s/g, ''),
  );
  const [, typedHour, minutes = '00', suffix] = parts ?? [];
  const halfDay = suffix === 'am' || suffix === 'pm';
  const hour = Number(typedHour);
  if (!parts || hour > (halfDay ? 12 : 23)) return { error: 'time_unreadable' };
  const hours = halfDay ? (hour % 12) + (suffix === 'pm' ? 12 : 0) : hour;
  return { value: `${twoDigits(hours)}:${minutes}` };
}

/** Gives a decimal string such as "1234.5". Either mark is read where it can mean one thing only. */
export function parseDecimal(typed: string, language: Language): Parsed<string> {
  const bare = typed.normalize('NFKC').replace(/[\s€%'’]|eur(o|os)?/gi, '');
  const sign = /^[-−–]/.test(bare) ? '-' : '';
  const digits = bare.replace(/^[-−–+]/, '').replace(/[.,][-–]$/, '');

  const groupingMark = language === 'de' ? '.' : ',';
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits) && digits.includes(groupingMark)) {
    return { error: 'number_ambiguous' };
  }
  const parts =
    /^(\d*)(?:[.,](\d*))?$/.exec(digits) ??
    /^(\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/.exec(digits) ??
    /^(\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/.exec(digits);
  if (!parts || !/\d/.test(digits)) return { error: 'number_unreadable' };

  const [, whole = '', fraction] = parts;
  const units = whole.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return { value: sign + units + (fraction ? `.${fraction}` : '') };
}

/** An amount of euros, as whole cents. */
export function parseCents(typed: string, language: Language): Parsed<number> {
  const decimal = parseDecimal(typed, language);
  if (decimal.error !== undefined) return decimal;
  const [euros, cents = ''] = decimal.value.split('.');
  if (cents.length > 2) return { error: 'amount_too_precise' };
  const value = Number(euros + cents.padEnd(2, '0'));
  return Number.isSafeInteger(value) ? { value } : { error: 'number_unreadable' };
}
