import { issueCode } from '@vetpractice/contract/api';
import type { z } from 'zod';

import { i18n } from '@/locales';

import { RequestFailure } from './RequestFailure';

const GENERAL_CODES: Record<number, string> = {
  400: 'invalid_input',
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  429: 'rate_limited',
};

function wording(code: string | undefined, values?: object): string | undefined {
  const key = `errors.${code}`;
  const options = { replace: values };
  return i18n.exists(key) ? i18n.t(key as 'errors.unexpected', options) : undefined;
}

/** The text of `errors.<code>`, with `values` for its placeholders. */
export function errorCodeText(code: string, values?: object): string {
  return wording(code, values) ?? i18n.t('errors.unexpected');
}

/** What to tell the user about any failure. An error's `details` fill the text's placeholders. */
export function errorText(error: unknown): string {
  if (!(error instanceof RequestFailure)) return i18n.t('errors.unexpected');
  return (
    wording(error.fields[0]?.code) ??
    wording(error.code, error.details) ??
    errorCodeText(GENERAL_CODES[error.status] ?? 'unexpected')
  );
}

/** The server's complaints about single fields, by dotted path. */
export function fieldErrorTexts(error: unknown): Record<string, string> {
  const fields = error instanceof RequestFailure ? error.fields : [];
  return Object.fromEntries(
    fields.map(({ path, code }) => [path, wording(code) ?? i18n.t('app.issues.invalid')]),
  );
}

/** The text beside a field that failed one of the contract's schemas. */
export function issueText(issue: z.core.$ZodIssue): string {
  const { t } = i18n;
  switch (issue.code) {
    case 'too_big':
      return t(issue.origin === 'string' ? 'app.issues.tooLong' : 'app.issues.tooLarge', {
        limit: issue.maximum,
      });
    case 'too_small': {
      const limit = issue.minimum;
      if (issue.origin !== 'number' && limit === 1) return t('app.issues.required');
      if (issue.origin === 'string') return t('app.issues.tooShort', { limit });
      return t(issue.inclusive ? 'app.issues.tooSmall' : 'app.issues.notAbove', { limit });
    }
    case 'invalid_type':
      if (issue.expected === 'int') return t('app.issues.notWhole');
      return t(issue.expected === 'number' ? 'app.issues.notNumber' : 'app.issues.required');
    case 'invalid_value':
      return t('app.issues.required');
    case 'invalid_format':
      if (issue.format === 'date') return t('app.issues.notDate');
      return t(issue.format === 'time' ? 'app.issues.notTime' : 'app.issues.invalid');
    default:
      return wording(issueCode(issue)) ?? t('app.issues.invalid');
  }
}
