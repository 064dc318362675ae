import type { HostErrorMessage } from '@lib/api';
import { zErrorCode } from '@lib/api/zod.gen';
import { PeerError } from '@lib/network/peerError';
import { getErrorMessage } from '@lib/util/errors';

export function createErrorReply(request: { id: number; sessionId: string }, error: unknown): HostErrorMessage {
  const code = zErrorCode.catch('internal').parse(error instanceof PeerError ? error.code : undefined);
  return {
    type: 'error',
    id: request.id,
    sessionId: request.sessionId,
    body: { code, message: getErrorMessage(error) },
  };
}
