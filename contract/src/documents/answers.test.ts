import { expect, test } from 'vitest';

import { issueCode } from '../api';
import { answersTo, fittingAnswers } from './answers';
import type { FormField } from './formFields';

function check(type: FormField['type'], answer: unknown, required = true) {
  const field = { key: 'q', label: 'Q', type, required, options: ['Mild', 'Severe'] };
  const { data, error } = answersTo([field]).safeParse(answer === undefined ? {} : { q: answer });
  return error ? issueCode(error.issues[0]!) : data;
}

test.each([
  ['text', '  limps  ', { q: 'limps' }],
  ['text', '   ', 'answer_required'],
  ['text', undefined, 'answer_required'],
  ['text', 'a\0b', 'invalid_characters'],
  ['text', 'a'.repeat(2001), 'too_big'],
  ['number', 0, { q: 0 }],
  ['number', ' 12,5 ', { q: 12.5 }],
  ['number', '0.250', { q: 0.25 }],
  ['number', '1,250', 'ambiguous_answer'],
  ['number', '12 kg', 'invalid_type'],
  ['date', '2026-02-28', { q: '2026-02-28' }],
  ['date', '2026-02-30', 'invalid_format'],
  ['yes_no', false, { q: false }],
  ['yes_no', null, 'answer_required'],
  ['yes_no', 'perhaps', 'invalid_type'],
  ['choice', ' severe', { q: 'Severe' }],
  ['choice', 'Fatal', 'unknown_choice'],
] as const)('answer %#, to a required %s field', (type, answer, expected) => {
  expect(check(type, answer)).toEqual(expected);
});

test('an optional question may stay blank, and then has no answer', () => {
  for (const blank of [undefined, null, ' ']) expect(check('date', blank, false)).toStrictEqual({});
});

test('earlier answers are kept only where the question still takes them', () => {
  const fields: FormField[] = [
    { key: 'kept', label: 'A', type: 'yes_no', required: true },
    { key: 'retyped', label: 'B', type: 'number', required: false },
    { key: 'narrowed', label: 'C', type: 'choice', required: false, options: ['Dry', 'Wet'] },
  ];
  const earlier = { kept: false, retyped: 'heavy', narrowed: 'Raw', removed: 'x' };
  expect(fittingAnswers(fields, earlier)).toStrictEqual({ kept: false });
});
