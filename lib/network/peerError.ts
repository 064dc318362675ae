import type { ErrorBody, ErrorCode } from '@lib/api';

/** A host's error code, or a failure that this device detected. */
export type PeerErrorCode =
  ErrorCode | 'timeout' | 'unreachable' | 'connection_closed' | 'incompatible_version' | 'invalid_address';

type OptionalFields = Omit<ErrorBody, 'code' | 'message'>;

export const NO_RESPONSE_MESSAGE = 'Host did not respond';

export class PeerError extends Error {
  override readonly name = 'PeerError';
  /** The technical cause, which is not for the user. */
  readonly detail?: string;
  /** Set with `wrong_code`. */
  readonly remainingAttemptCount?: number;
  /** Set with `rate_limited`. */
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: PeerErrorCode,
    message: string,
    fields: OptionalFields = {},
  ) {
    super(message);
    this.detail = fields.detail;
    this.remainingAttemptCount = fields.remainingAttemptCount;
    this.retryAfterSeconds = fields.retryAfterSeconds;
  }

  static fromBody({ code, message, ...fields }: ErrorBody): PeerError {
    return new PeerError(code, message, fields);
  }
}

export function createUnreachableError(detail?: string): PeerError {
  return new PeerError('unreachable', NO_RESPONSE_MESSAGE, { detail });
}

export function isPeerError(error: unknown, code: PeerErrorCode): error is PeerError {
  return error instanceof PeerError && error.code === code;
}
