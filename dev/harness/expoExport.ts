import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

/** Runs `expo export` with `options` on the Expo project in `projectDirectory`. */
export function exportBundles(projectDirectory: string, outputDirectory: string, options: string[]): void {
  // On two cores, Metro's default is one worker.
  const exportArguments = ['export', `--max-workers=${availableParallelism()}`, `--output-dir=${outputDirectory}`];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments, ...options], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
