type RejectionReason = 'tooMany' | 'tooLarge' | 'empty' | 'unsupported' | 'storageFull';

export class FileRejectedError extends Error {
  override readonly name = 'FileRejectedError';

  constructor(
    readonly fileName: string,
    readonly reason: RejectionReason,
    options?: ErrorOptions,
  ) {
    super(`${fileName} was rejected: ${reason}`, options);
  }
}
