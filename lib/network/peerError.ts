import type { ErrorBody, ErrorCode } from '@lib/api';

/** A host's error code, or a failure that this device detected. */
export type PeerErrorCode =
  ErrorCode | 'timeout' | 'unreachable' | 'connection_closed' | 'incompatible_version' | 'invalid_address';

type ErrorDetails = Omit<ErrorBody, 'code' | 'message'>;

export class PeerError extends Error {
  override readonly name = 'PeerError';
  /** Set with `wrong_code`. */
  readonly remainingAttemptCount?: number;
  /** Set with `rate_limited`. */
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: PeerErrorCode,
    message: string,
    details: ErrorDetails = {},
  ) {
    super(message);
    this.remainingAttemptCount = details.remainingAttemptCount;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }

  static fromBody({ code, message, ...details }: ErrorBody): PeerError {
    return new PeerError(code, message, details);
  }
}

export function isPeerError(error: unknown, code: PeerErrorCode): error is PeerError {
  return error instanceof PeerError && error.code === code;
}
