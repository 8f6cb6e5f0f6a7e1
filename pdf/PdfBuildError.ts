export type PdfBuildErrorCode = 'timeout' | 'storage_full' | 'files_missing' | 'build_failed';

export class PdfBuildError extends Error {
  constructor(
    readonly code: PdfBuildErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'PdfBuildError';
  }
}
