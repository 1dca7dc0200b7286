import type { ErrorBody, FieldError } from '@vetpractice/contract/api';

/** The server's refusal or, with status 0, a request that got no usable answer. */
export class RequestFailure extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: FieldError[];
  readonly details: Record<string, unknown>;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.name = 'RequestFailure';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? [];
    this.details = body.details ?? {};
  }
}

export function offlineError(): RequestFailure {
  return new RequestFailure(0, { code: 'offline', message: 'The server cannot be reached' });
}

export function hasCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof RequestFailure && codes.includes(error.code);
}
