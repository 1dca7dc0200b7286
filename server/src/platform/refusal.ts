/** An answer other than success that the caller is meant to read. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }
}

/** Bad input that a schema alone can't see; the app shows it beside the field. */
export class InvalidField extends Refusal {
  constructor(
    readonly path: string,
    code: string,
    message: string,
  ) {
    super(400, code, message);
  }
}

export function unauthorized(): Refusal {
  return new Refusal(401, 'unauthorized', 'Please sign in');
}

export function forbidden(message = 'Only staff of the practice may do this'): Refusal {
  return new Refusal(403, 'forbidden', message);
}

/** Also the answer for what exists but is somebody else's. */
export function notFound(what: string): Refusal {
  return new Refusal(404, 'not_found', `${what} not found`);
}

export function conflict(
  code: string,
  message: string,
  details?: Record<string, unknown>,
): Refusal {
  return new Refusal(409, code, message, details);
}

export function firstOrNotFound<Row>(rows: Row[], what: string): Row {
  const [row] = rows;
  if (row === undefined) throw notFound(what);
  return row;
}

/** Something the operator must put right; the command line prints just its message. */
export class SetupError extends Error {}
