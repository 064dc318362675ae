import { createUnreachableError, PeerError } from '../peerError';
import type { Route } from './route';

/** Failures of the link, or of something other than the host that took over its address. */
const LINK_FAILURE_CODES = ['unreachable', 'timeout', 'connection_closed', 'invalid_message'];

/** Returns the first success. If every route fails, rejects with a host's own refusal, or else with `unreachable`. */
export async function raceRoutes<Result>(
  routes: Route[],
  tryRoute: (route: Route) => Promise<Result>,
): Promise<Result> {
  try {
    return await Promise.any(routes.map(tryRoute));
  } catch (aggregateError) {
    const errors: unknown[] = (aggregateError as AggregateError).errors;
    const refusal = errors.find((error) => !(error instanceof PeerError && LINK_FAILURE_CODES.includes(error.code)));
    throw refusal ?? createUnreachableError();
  }
}
