import type { Language } from '@vetpractice/contract/api';
import type { Practice } from '@vetpractice/contract/practice';
import { dateAt, daysBetween, offsetAt, wallClock } from '@vetpractice/contract/time';
import type { CalendarDate, Instant, ZoneOffsets } from '@vetpractice/contract/time';
import dayjs from 'dayjs';
import 'dayjs/locale/de';
import utc from 'dayjs/plugin/utc';

import { currentLanguage, i18n } from '@/locales';

import { deviceOffsets, now } from './clock';

dayjs.extend(utc);

const DATE_PATTERNS = {
  en: {
    medium: 'D MMM YYYY',
    long: 'dddd, D MMMM YYYY',
    day: 'ddd, D MMM',
    month: 'MMMM YYYY',
    weekday: 'dddd',
    weekdayShort: 'dd',
  },
  de: {
    medium: 'DD.MM.YYYY',
    long: 'dddd, D. MMMM YYYY',
    day: 'dd., D. MMM',
    month: 'MMMM YYYY',
    weekday: 'dddd',
    weekdayShort: 'dd',
  },
};
export type DateStyle = keyof (typeof DATE_PATTERNS)['en'];

const NEAR_DAYS = ['app.yesterday', 'app.today', 'app.tomorrow'] as const;

type Zone = Pick<Practice, 'timezone' | 'offsets'>;

export interface Format {
  language: Language;
  /** "6 Jan 2027" unless another style is named. `parseDate` reads that style back. */
  date: (date: CalendarDate, style?: DateStyle) => string;
  /** "Today", "Tomorrow", "Yesterday" or "Wed, 6 Jan", with the year if it is another. */
  day: (date: CalendarDate, today: CalendarDate) => string;
  /** 1 is Monday. */
  weekday: (weekday: number, style?: 'weekday' | 'weekdayShort') => string;
  /** "09:00" on the practice's clock. */
  time: (instant: Instant, offsets: ZoneOffsets) => string;
  /** "Tomorrow, 09:00" on the practice's clock, naming its zone if the device's differs. */
  dateTime: (instant: Instant, practice: Zone) => string;
  /** "Berlin time" if the device's clock differs from the practice's at that instant. */
  zone: (instant: Instant, practice: Zone) => string | null;
  /** "Today, 09:00" on the device's clock, for last-updated stamps. */
  stamp: (instant: Instant | number) => string;
  money: (cents: number) => string;
  /** A decimal such as "2.5" with the language's mark and no grouping, fit for a field. */
  decimal: (value: string | number) => string;
  /** Cents as a person types them: "12.50". */
  amount: (cents: number) => string;
}

function buildFormat(language: Language): Format {
  const t = i18n.getFixedT(language);
  // Made when first needed: setting up `Intl` is slow, and Home often shows no amount.
  let euros: Intl.NumberFormat | undefined;

  const dayAndTime = (instant: Instant, offsets: ZoneOffsets, present = now()): string => {
    const { date, time } = wallClock(instant, offsets);
    return `${format.day(date, dateAt(present, offsets))}, ${time}`;
  };

  const format: Format = {
    language,
    date: (date, style = 'medium') =>
      dayjs.utc(date).locale(language).format(DATE_PATTERNS[language][style]),
    day: (date, today) => {
      const near = NEAR_DAYS[daysBetween(today, date) + 1];
      if (near) return t(near);
      return format.date(date, date.slice(0, 4) === today.slice(0, 4) ? 'day' : 'medium');
    },
    // 1 January 2024 was a Monday.
    weekday: (weekday, style = 'weekday') => format.date(`2024-01-0${weekday}`, style),
    time: (instant, offsets) => wallClock(instant, offsets).time,
    dateTime: (instant, practice) => {
      const zone = format.zone(instant, practice);
      return dayAndTime(instant, practice.offsets) + (zone ? ` (${zone})` : '');
    },
    zone: (instant, { timezone, offsets }) =>
      offsetAt(instant, offsets) === offsetAt(instant, deviceOffsets(instant))
        ? null
        : t('app.zoneTime', { place: timezone.replace(/.*\//, '').replaceAll('_', ' ') }),
    stamp: (moment) => {
      const instant = new Date(moment).toISOString();
      return dayAndTime(instant, deviceOffsets(instant), new Date().toISOString());
    },
    money: (cents) => {
      euros ??= new Intl.NumberFormat(language, { style: 'currency', currency: 'EUR' });
      return euros.format(cents / 100);
    },
    decimal: (value) => String(value).replace('.', language === 'de' ? ',' : '.'),
    amount: (cents) => format.decimal((cents / 100).toFixed(2)),
  };
  return format;
}

const formats: Partial<Record<Language, Format>> = {};

/** For code outside components, which use `useFormat`. */
export function formatFor(language: Language = currentLanguage()): Format {
  return (formats[language] ??= buildFormat(language));
}
