import { z } from 'zod';

import { because } from './errors';

export const idSchema = z.guid().toLowerCase();
export const idParams = z.object({ id: idSchema });
export const emptyBody = z.object({}).default({});

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** Typed text, trimmed; it may be empty. */
export function plainText(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .max(max)
    .refine(
      (value) => !UNSTORABLE.test(value),
      because('invalid_characters', 'Contains characters that are not text'),
    );
}

export function requiredText(max: number): z.ZodString {
  return plainText(max).min(1);
}

/** Left out keeps what is stored; blank or null clears it. */
export function optionalText(max: number): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return blankAsNull(plainText(max)).optional();
}

export function blankAsNull(
  schema: z.ZodType<string, string>,
): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((value) => value?.trim() || null)
    .pipe(schema.nullable());
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .refine(
    (value) => z.regexes.email.test(value),
    because('invalid_email', 'Enter an e-mail address such as name@example.com'),
  );

export const phoneSchema = requiredText(40).refine(
  (value) => /^[\d\s+()/.\-‐-―]+$/.test(value) && value.replace(/\D/g, '').length >= 3,
  because('invalid_phone', 'Enter a phone number in digits'),
);

export const LANGUAGES = ['en', 'de'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Drops the spaces, dots and hyphens that people put into codes and numbers. */
export function withoutSeparators(typed: string): string {
  return typed.replace(/[\s.\-‐-―]/g, '');
}
