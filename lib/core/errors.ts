export type FileErrorCode =
  | 'too-large'
  | 'not-csv'
  | 'not-consumption'
  | 'too-coarse'
  | 'no-readings'
  | 'ambiguous-columns'
  | 'ambiguous-dates'
  | 'corrupted-decimals';

export type PeriodErrorCode = 'period-reversed' | 'period-outside-data' | 'period-too-long';

/** Each code has a user-facing message under `errors` in the locale files. */
export type ErrorCode =
  | FileErrorCode
  | PeriodErrorCode
  | 'file-unreadable'
  | 'network'
  | 'timeout'
  | 'service-error'
  | 'invalid-response'
  | 'rate-limited'
  | 'key-rejected'
  | 'no-meter'
  | 'no-meter-readings'
  | 'no-consumption'
  | 'storage'
  | 'database-unavailable'
  | 'database-newer'
  | 'pro-required'
  | 'store-unavailable'
  | 'purchase-failed'
  | 'purchase-not-found'
  | 'cancelled'
  | 'unexpected';

/** `detail` is for developers. It must never hold readings, credentials or a raw driver error. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, detail: string) {
    super(`${code}: ${detail}`);
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}

/** Replaces a third-party error, whose message may quote private data, with an `AppError`. */
export async function maskErrors<Result>(
  code: ErrorCode,
  detail: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof AppError ? error : new AppError(code, detail);
  }
}

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('cancelled', 'signal is aborted');
}
