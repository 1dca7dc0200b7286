import { z } from 'zod';

import { because, requiredText } from '../api';

export const FIELD_TYPES = ['text', 'number', 'date', 'yes_no', 'choice'] as const;
export const MAX_FORM_FIELDS = 60;

export const formFieldSchema = z.object({
  /** Stays the same when the label is reworded, so that earlier answers still match. */
  key: z.string(),
  label: z.string(),
  type: z.enum(FIELD_TYPES),
  required: z.boolean(),
  /** Only a choice has them. */
  options: z.array(z.string()).optional(),
});
export type FormField = z.infer<typeof formFieldSchema>;

function allDiffer(values: string[]): boolean {
  return new Set(values.map((value) => value.toLowerCase())).size === values.length;
}

const fieldKeySchema = z
  .string()
  .refine(
    (key) => /^[a-z][a-z0-9_]{0,39}$/.test(key) && !(key in Object.prototype),
    because('invalid_field_key', 'A key is up to 40 small letters, digits and underscores'),
  );

const fieldLabelSchema = requiredText(200);

const choiceOptionsSchema = z
  .array(requiredText(100))
  .max(20)
  .refine(
    (options) => options.length >= 2 && allDiffer(options),
    because('choice_needs_options', 'Give at least two answers, each once'),
  );

const common = {
  key: fieldKeySchema,
  label: fieldLabelSchema,
  required: z.boolean().default(false),
};

export const formFieldsInputSchema = z
  .array(
    z.discriminatedUnion('type', [
      z.object({ ...common, type: z.enum(FIELD_TYPES).exclude(['choice']) }),
      z.object({ ...common, type: z.literal('choice'), options: choiceOptionsSchema }),
    ]),
  )
  .max(MAX_FORM_FIELDS)
  .refine(
    (fields) => allDiffer(fields.map((field) => field.key)),
    because('duplicate_field_key', 'Two fields have the same key'),
  );
