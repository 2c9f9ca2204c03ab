/**
 * Trouble that the app expects and can explain. `code` picks the message under
 * `failure` in the catalogue, and `details` fills it in.
 */
export class Failure extends Error {
  constructor(code, { cause, ...details } = {}) {
    super(code);
    this.name = 'Failure';
    this.code = code;
    this.cause = cause;
    this.details = details;
  }
}
