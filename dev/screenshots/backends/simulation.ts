import type { Backend, StartBackend } from '../script';

/** The preview on the simulated devices of a scenario in dev/simulation. */
export function selectScenario(scenarioName: string): StartBackend<Backend> {
  return async (builds) => ({ url: `${await builds.getPreviewUrl()}/?scenario=${scenarioName}` });
}
