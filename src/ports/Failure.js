/**
 * Trouble that the app expects and can explain. `code` picks the message under
 * `failure` in the catalogue.
 */
export class Failure extends Error {
  constructor(code, { cause } = {}) {
    super(code);
    this.name = 'Failure';
    this.code = code;
    this.cause = cause;
  }
}

/** The user cancelled or the app locked: there is nothing to explain. */
export const wasCalledOff = error =>
  error.code === 'cancelled' || error.code === 'locked';
