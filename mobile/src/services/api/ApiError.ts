import type { ErrorBody, FieldError } from '@vetpractice/contract/api';

/** The server's refusal or, with status 0, a request that got no usable answer. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: FieldError[];
  readonly details: Record<string, unknown>;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? [];
    this.details = body.details ?? {};
  }
}

export function offlineError(): ApiError {
  return new ApiError(0, { code: 'offline', message: 'The server cannot be reached' });
}

export function hasCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
