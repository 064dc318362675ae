/** An error whose message is worded for the user. `describeError` hides the message of any other Error without a code. */
export class UserFacingError extends Error {
  override readonly name = 'UserFacingError';
}

export function getErrorMessage(error: unknown): string {
  // Not `instanceof Error`: an error from a native module or another realm fails that test.
  return typeof error === 'object' && error !== null && 'message' in error ? String(error.message) : String(error);
}

/** The rejection handler of background work that is retried, or whose failure is reported in another way. */
export function ignoreError(): void {}

/** Returns `message` followed by its technical cause, for a terminal or a test report. */
export function formatErrorWithDetail({ message, detail }: { message: string; detail?: string }): string {
  return detail === undefined ? message : `${message}: ${detail}`;
}
