import { formatFor } from './format';
import { parseCents, parseDate, parseDecimal, parseTime } from './parse';

const read = ({ value, error }: { value?: unknown; error?: string }) => error ?? value;

test.each([
  ['6.1.2027', 'de', '2027-01-06'],
  [' 06. 01. 2027 ', 'de', '2027-01-06'],
  ['6/1/2027', 'de', '2027-01-06'],
  ['6. März 2027', 'de', '2027-03-06'],
  ['2027-01-06', 'en', '2027-01-06'],
  ['6.1.2027', 'en', '2027-01-06'],
  ['January 6th, 2027', 'en', '2027-01-06'],
  ['25/12/2027', 'en', '2027-12-25'],
  ['12/25/2027', 'en', '2027-12-25'],
  ['6/1/2027', 'en', 'date_ambiguous'],
  ['6.1.27', 'de', 'date_short_year'],
  ['29.2.2027', 'de', 'date_impossible'],
  ['1.1.0202', 'de', 'date_out_of_range'],
  ['soon', 'en', 'date_unreadable'],
] as const)('the date "%s" in %s reads as %s', (typed, language, expected) => {
  expect(read(parseDate(typed, language))).toBe(expected);
});

test.each(['en', 'de'] as const)('a date shown in %s reads back', (language) => {
  for (let month = 1; month <= 12; month++) {
    const date = `2027-${String(month).padStart(2, '0')}-03`;
    expect(read(parseDate(formatFor(language).date(date), language))).toBe(date);
  }
});

test.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['9.30 Uhr', '09:30'],
  ['2:30 PM', '14:30'],
  ['12 am', '00:00'],
  ['24:00', 'time_unreadable'],
  ['9:75', 'time_unreadable'],
])('the time "%s" reads as %s', (typed, expected) => {
  expect(read(parseTime(typed))).toBe(expected);
});

test.each([
  ['12,50', 'de', 1250],
  ['12.5', 'de', 1250],
  ['1.234,50 €', 'de', 123450],
  ['12,-', 'de', 1200],
  ['€1,234.50', 'en', 123450],
  ['19.99', 'en', 1999],
  ['-5', 'en', -500],
  ['1.234', 'de', 'number_ambiguous'],
  ['1,234', 'en', 'number_ambiguous'],
  ['1.234', 'en', 'amount_too_precise'],
  ['1,2,3', 'en', 'number_unreadable'],
  ['', 'en', 'number_unreadable'],
] as const)('the amount "%s" in %s reads as %s', (typed, language, expected) => {
  expect(read(parseCents(typed, language))).toBe(expected);
});

test('a quantity keeps its decimals', () => {
  expect(read(parseDecimal('0,125', 'de'))).toBe('0.125');
  expect(read(parseDecimal('.5', 'en'))).toBe('0.5');
});
