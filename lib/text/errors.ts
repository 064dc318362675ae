import type { RestoreProblemKind } from '@lib/api';
import type { SessionError } from '@lib/player/playerSession';
import { getErrorMessage, UserFacingError } from '@lib/util/errors';

type ErrorCode = SessionError['code'] | RestoreProblemKind;

const UNEXPECTED_ERROR = 'Something unexpected happened. Try again.';

function keepMessage(message: string): string {
  return message;
}

function capitalizeMessage(message: string): string {
  return message.charAt(0).toUpperCase() + message.slice(1);
}

/** Converts the message of an error with this code to text for the user. */
const MESSAGE_CONVERTERS: Record<ErrorCode, (message: string) => string> = {
  connection_lost: keepMessage,
  effect_failed: keepMessage,
  helper_required: keepMessage,
  hosting_unavailable: keepMessage,
  incompatible_version: keepMessage,
  invalid_address: keepMessage,
  limit_exceeded: capitalizeMessage,
  output_unavailable: keepMessage,
  pairing_expired: keepMessage,
  plugin_crashed: keepMessage,
  plugin_failed: keepMessage,
  plugin_not_found: keepMessage,
  rate_limited: keepMessage,
  requested: keepMessage,
  state_missing: keepMessage,
  state_unavailable: keepMessage,
  stopped_by_owner: keepMessage,
  storage_unavailable: keepMessage,
  timeout: keepMessage,
  unpaired: keepMessage,
  unreachable: keepMessage,
  window_unavailable: keepMessage,
  wrong_code: keepMessage,

  // The messages of these codes name sockets, ids and protocol fields.
  connection_closed: () => 'The link to the other device dropped',
  forbidden: () => 'The other device refused the connection',
  internal: () => UNEXPECTED_ERROR,
  invalid_message: () => 'The two devices misunderstood each other. Update Plughop on both.',
  not_found: () => 'It is no longer available',
  not_paired: () => 'The two devices are no longer paired',
  session_not_found: () => 'The other device has closed this plugin',
};

const CONNECTION_ADVICE = 'Check that it’s awake, connected, and has Plughop open.';

const ADVICE: Partial<Record<ErrorCode, string>> = {
  timeout: CONNECTION_ADVICE,
  unreachable: CONNECTION_ADVICE,
  connection_lost: `${CONNECTION_ADVICE} Your sound is kept.`,
  helper_required: 'Start plughop-helper on that computer, then try again.',
};

/** An error without one of our codes, such as a TypeError or a native module's, counts as `internal`. */
function getErrorCode(error: unknown): ErrorCode {
  const code = typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
  return code in MESSAGE_CONVERTERS ? (code as ErrorCode) : 'internal';
}

/** Returns what to show a musician for `error`. */
export function describeError(error: unknown): string {
  return error instanceof UserFacingError
    ? error.message
    : MESSAGE_CONVERTERS[getErrorCode(error)](getErrorMessage(error));
}

/** Like `describeError`, followed by the next step where one is known. */
export function describeErrorWithAdvice(error: unknown): string {
  const advice = ADVICE[getErrorCode(error)];
  return advice === undefined ? describeError(error) : `${describeError(error).replace(/\.$/, '')}. ${advice}`;
}
