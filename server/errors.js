/** A fault that the operator can mend. The command prints its message as one line. */
export class UserError extends Error {
  name = 'UserError';
}

/** A refusal that the API sends as `{"error": {code, message, ...details}}`. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(status, code, message, details = {}) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}
