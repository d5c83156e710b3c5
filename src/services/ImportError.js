/** A photo or PDF that was not added to a draft. `details` holds the values that the user's message names. */
export class ImportError extends Error {
  constructor(errorCode, message, { details = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'ImportError';
    this.errorCode = errorCode;
    this.details = details;
  }
}
