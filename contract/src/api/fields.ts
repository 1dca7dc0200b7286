import { z } from 'zod';

import { because } from './errors';

export const idSchema = z.guid().toLowerCase();
export const idParams = z.object({ id: idSchema });
export const emptyBody = z.object({}).default({});

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;
// No language needs them, and the time to normalise a pile grows with its square.
const PILED_ACCENTS = /\p{M}{31}/u;

// A phone's contacts and a mail put these around what is copied from them.
const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

function withoutInvisible(typed: string): string {
  return typed.replace(INVISIBLE, '');
}

/** Typed text, trimmed; it may be empty. */
export function plainText(max: number): z.ZodString {
  return z
    .string()
    .overwrite(withoutInvisible)
    .trim()
    .refine((value) => !UNSTORABLE.test(value) && !PILED_ACCENTS.test(value), {
      ...because('invalid_characters', 'Contains characters that are not text'),
      abort: true,
    })
    .normalize('NFC')
    .max(max);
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
    .transform((value) => withoutInvisible(value ?? '').trim() || null)
    .pipe(schema.nullable());
}

declare const URL: new (url: string) => { hostname: string };

const INTERNATIONAL_DOMAIN = /@([a-z\d.\-ß-ɏ]{1,253})$/;

/**
 * `müller.de` and `xn--mller-kva.de` are one domain, and browsers send the second. A phone's `URL`
 * leaves the first as it is, for the server to convert.
 */
function withAsciiDomain(address: string): string {
  return address.replace(INTERNATIONAL_DOMAIN, (typed, domain: string) => {
    try {
      return `@${new URL(`https://${domain}`).hostname}`;
    } catch {
      return typed;
    }
  });
}

function isEmail(address: string): boolean {
  const plain = address.replace(INTERNATIONAL_DOMAIN, (domain) => domain.replace(/[ß-ɏ]/g, 'x'));
  return z.regexes.email.test(plain);
}

export const emailSchema = plainText(254)
  .toLowerCase()
  .overwrite(withAsciiDomain)
  .refine(isEmail, because('invalid_email', 'Enter an e-mail address such as name@example.com'));

export const phoneSchema = requiredText(40).refine(
  (value) => /^[\d\s+()/.\-‐-―]+$/.test(value) && value.replace(/\D/g, '').length >= 3,
  because('invalid_phone', 'Enter a phone number in digits'),
);

export const languageSchema = z.enum(['en', 'de']);
export type Language = z.infer<typeof languageSchema>;

/** Drops the spaces, dots and hyphens that people put into codes and numbers. */
export function withoutSeparators(typed: string): string {
  return withoutInvisible(typed).replace(/[\s.\-‐-―]/g, '');
}
