import type { ErrorBody, HostErrorMessage } from '@lib/api';
import { zErrorCode } from '@lib/api/zod.gen';
import { PeerError } from '@lib/network/peerError';
import { getErrorMessage } from '@lib/util/errors';

/** An error whose code the protocol does not define becomes `internal`. */
export function convertToErrorBody(error: unknown): ErrorBody {
  if (!(error instanceof PeerError)) {
    return { code: 'internal', message: getErrorMessage(error) };
  }
  const { code, message, detail, remainingAttemptCount, retryAfterSeconds } = error;
  return { code: zErrorCode.catch('internal').parse(code), message, detail, remainingAttemptCount, retryAfterSeconds };
}

export function createErrorReply(request: { id: number; sessionId: string }, error: unknown): HostErrorMessage {
  return { type: 'error', id: request.id, sessionId: request.sessionId, body: convertToErrorBody(error) };
}
