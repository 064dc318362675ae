import { getErrorMessage } from '@lib/util/errors';

const UNEXPECTED_ERROR = 'Something unexpected happened. Try again.';

/** In Go and TypeScript alike, a message for programmers starts in lower case or with an IP address. */
const TECHNICAL_PATTERN = /^([a-z[]|\d+\.\d+\.)/;

/** The messages of these codes name sockets, ids and protocol fields. */
const REPLACEMENTS: Record<string, string | undefined> = {
  connection_closed: 'The link to the other device dropped',
  session_not_found: 'The other device has closed this plugin',
  not_paired: 'The two devices are no longer paired',
  forbidden: 'The other device refused the connection',
  invalid_message: 'The two devices misunderstood each other. Update Plughop on both.',
  internal: UNEXPECTED_ERROR,
};

/** The messages of these codes are usually for the user, but may start with a name in lower case. */
const FALLBACKS: Record<string, string | undefined> = {
  unreachable: 'Host did not respond',
  limit_exceeded: 'That is more than the other device can take at once',
  unpaired: 'The other device has forgotten this one',
  hosting_unavailable: 'That computer can’t run plugins. Check its Plughop installation.',
  host_restarted: 'The other device reopened the plugin with your last sound',
  plugin_restarted: 'The plugin crashed and was restarted with your last sound',
  plugin_not_found: 'That plugin is no longer installed',
  plugin_failed: 'The plugin wouldn’t load',
  effect_failed: 'An effect wouldn’t load',
  state_missing: 'Only part of that sound could be restored',
  plugin_crashed: 'The plugin crashed',
  window_unavailable: 'The plugin couldn’t open its window',
};

/** Their messages end with a signal's name, or the error of a loader or a sound driver. */
const CODES_WITH_CAUSE = [
  'plugin_crashed',
  'plugin_failed',
  'effect_failed',
  'state_missing',
  'output_unavailable',
  'output_failed',
  'host_error',
];
const CAUSE_PATTERN = /( \(.*\)|: .*)$/s;

const CONNECTION_ADVICE = 'Check that it’s awake, connected, and has Plughop open.';

const ADVICE: Record<string, string | undefined> = {
  timeout: CONNECTION_ADVICE,
  unreachable: CONNECTION_ADVICE,
  connection_lost: `${CONNECTION_ADVICE} Your sound is kept.`,
  helper_required: 'Start plughop-helper on that computer, then try again.',
};

function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

/** Returns what to show a musician for `error`. Expo's native errors have a code that starts with `ERR_`. */
export function describeError(error: unknown): string {
  const code = getErrorCode(error);
  const message = REPLACEMENTS[code] ?? getErrorMessage(error);
  const isTechnical = TECHNICAL_PATTERN.test(message) || code.startsWith('ERR_') || error instanceof TypeError;
  if (isTechnical) {
    return FALLBACKS[code] ?? UNEXPECTED_ERROR;
  }
  return CODES_WITH_CAUSE.includes(code) ? message.replace(CAUSE_PATTERN, '') : message;
}

/** Like `describeError`, followed by the next step where one is known. */
export function describeErrorWithAdvice(error: unknown): string {
  const advice = ADVICE[getErrorCode(error)];
  return advice === undefined ? describeError(error) : `${describeError(error).replace(/\.$/, '')}. ${advice}`;
}
