import { z } from 'zod';

import { because, plainText } from '../api';
import { dateSchema } from '../time';
import type { FormField } from './formFields';

export const MAX_ANSWER_LENGTH = 2000;

export const answersSchema = z.record(z.string(), z.union([z.string(), z.number(), z.boolean()]));
export type Answers = z.infer<typeof answersSchema>;
export type Answer = Answers[string];

// "1,250" is one and a quarter to some and over a thousand to others.
const AMBIGUOUS_NUMBER = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

const numberAnswer = z
  .unknown()
  .refine(
    (value) => typeof value !== 'string' || !AMBIGUOUS_NUMBER.test(value),
    because('ambiguous_answer', 'Write the number without a thousands separator'),
  )
  .transform((value) =>
    typeof value === 'string' && /^-?\d+([.,]\d+)?$/.test(value)
      ? Number(value.replace(',', '.'))
      : value,
  )
  .pipe(z.number('Enter a number').min(-1e15).max(1e15));

function choiceAnswer(options: string[]): z.ZodType<string> {
  return plainText(MAX_ANSWER_LENGTH)
    .transform((typed) => options.find((each) => each.toLowerCase() === typed.toLowerCase()) ?? '')
    .refine(Boolean, because('unknown_choice', `Choose one of: ${options.join(', ')}`));
}

function givenAnswer(field: FormField): z.ZodType<Answer> {
  switch (field.type) {
    case 'text':
      return plainText(MAX_ANSWER_LENGTH);
    case 'number':
      return numberAnswer;
    case 'date':
      return dateSchema;
    case 'yes_no':
      return z.boolean('Answer with true or false');
    case 'choice':
      return choiceAnswer(field.options ?? []);
  }
}

/** Blank means unanswered; "no" and 0 are answers. */
function answerTo(field: FormField): z.ZodType<Answer | undefined> {
  const typed = z
    .unknown()
    .optional()
    .transform((value): unknown =>
      typeof value === 'string' ? value.trim() || null : (value ?? null),
    )
    .refine(
      (value) => value !== null || !field.required,
      because('answer_required', `Answer "${field.label}"`),
    );
  return typed.pipe(givenAnswer(field).nullable()).transform((answer) => answer ?? undefined);
}

/** Checks and cleans the answers to a form. An answer to no question is refused, not dropped. */
export function answersTo(fields: FormField[]): z.ZodType<Answers, Record<string, unknown>> {
  const blanks = Object.fromEntries(fields.map((field) => [field.key, null]));
  return z
    .record(z.string(), z.unknown())
    .transform((given): Record<string, unknown> => ({ ...blanks, ...given }))
    .pipe(z.strictObject(Object.fromEntries(fields.map((field) => [field.key, answerTo(field)]))))
    .transform((answers) =>
      Object.fromEntries(
        Object.entries(answers).filter((pair): pair is [string, Answer] => pair[1] !== undefined),
      ),
    );
}

/** Those of some earlier answers that still fit the form, which may have changed since. */
export function fittingAnswers(fields: FormField[], earlier: Record<string, unknown>): Answers {
  return Object.fromEntries(
    fields.flatMap((field) => {
      const { data } = givenAnswer(field).safeParse(earlier[field.key]);
      return data === undefined ? [] : [[field.key, data]];
    }),
  );
}
