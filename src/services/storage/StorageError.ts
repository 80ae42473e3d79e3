/** The device could not do what was asked of its storage. `describeError` words the `code`. */
export class StorageError extends Error {
  constructor(
    readonly code: 'storage_read' | 'storage_write' | 'storage_newer',
    cause?: unknown,
  ) {
    super(code, { cause });
    this.name = 'StorageError';
  }
}
