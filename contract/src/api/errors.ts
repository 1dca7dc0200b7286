import { z } from 'zod';

export const fieldErrorSchema = z.object({
  /** Dotted path in the body or query. */
  path: z.string(),
  code: z.string(),
  message: z.string(),
});
export type FieldError = z.infer<typeof fieldErrorSchema>;

export const errorSchema = z.object({
  code: z.string(),
  /** In English; the app translates by `code`. */
  message: z.string(),
  fields: z.array(fieldErrorSchema).optional(),
  details: z.record(z.string(), z.unknown()).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

/** Options for `refine` that give a failed check a code the app can translate. */
export function because(
  code: string,
  message: string,
): { error: string; params: { code: string } } {
  return { error: message, params: { code } };
}

export function issueCode(issue: z.core.$ZodIssue): string {
  const code: unknown = issue.code === 'custom' ? issue.params?.code : undefined;
  return typeof code === 'string' ? code : issue.code;
}
