export function getErrorMessage(error: unknown): string {
  // Not `instanceof Error`: an error from a native module or another realm fails that test.
  return typeof error === 'object' && error !== null && 'message' in error ? String(error.message) : String(error);
}

/** The rejection handler of background work that is retried, or whose failure is reported in another way. */
export function ignoreError(): void {}
