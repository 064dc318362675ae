import { existsSync } from 'node:fs';

import { pollUntil } from '../testing/pollUntil';
import { type ProcessGroup, startProcessGroup } from './processGroup';

/** Starts a private PulseAudio on `socketPath`, with a null sink for each of `sinkNames`. The first is the default. */
export async function startPulseAudio(
  socketPath: string,
  sinkNames: string[],
  environment: NodeJS.ProcessEnv,
): Promise<ProcessGroup> {
  const commandLine = [
    ...['pulseaudio', '-n', '--daemonize=no', '--exit-idle-time=-1', '--disable-shm=yes', '--use-pid-file=no'],
    ...['--realtime=no', '--high-priority=no', '--log-target=file:/dev/null'],
    ...sinkNames.map(
      (name) => `--load=module-null-sink norewinds=1 sink_name=${name} sink_properties=device.description=${name}`,
    ),
    `--load=module-native-protocol-unix auth-anonymous=1 socket=${socketPath}`,
  ];
  const daemon = startProcessGroup('pulseaudio', commandLine, { env: environment });
  await pollUntil(() => existsSync(socketPath), Boolean);
  return daemon;
}
