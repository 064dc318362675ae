import type { ErrorCode } from '@lib/api';

/** For `toMatchObject`, on a PeerError or an ErrorBody. */
export function matchError(code: ErrorCode, messagePattern: RegExp = /./): object {
  return { code, message: expect.stringMatching(messagePattern) };
}
