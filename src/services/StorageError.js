/** A write that did not happen. errorCode is 'write_failed' or 'newer_version'. */
export class StorageError extends Error {
  constructor(errorCode, message, options) {
    super(message, options);
    this.name = 'StorageError';
    this.errorCode = errorCode;
  }
}
