import { once } from 'node:events';
import { join } from 'node:path';

import { Command } from 'commander';

import { DEFAULT_PORT } from '@lib/constants/protocol';

import { buildServer } from '../harness/build';
import { ROOT_DIRECTORY, SERVER_EXECUTABLE } from '../harness/paths';
import { type ProcessGroup, startProcessGroup } from '../harness/processGroup';
import { startRelay } from '../relay/relay';
import { DEFAULT_RELAY_PORT } from '../relay/relayProtocol';

interface Ports {
  serverPort: number;
  metroPort: number;
  previewPort: number;
}

function startExpo(label: string, projectDirectory: string, startArguments: string[]): ProcessGroup {
  const commandLine = [process.execPath, require.resolve('expo/bin/cli'), 'start', ...startArguments];
  return startProcessGroup(label, commandLine, {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1' },
  });
}

async function runDevelopmentServers({ serverPort, metroPort, previewPort }: Ports): Promise<void> {
  console.log('Building the server. The first build takes a few minutes.');
  buildServer();
  const previewOrigin = `http://localhost:${previewPort}`;
  const relayOptions = {
    allowedOrigins: [previewOrigin],
    localHostPorts: [serverPort],
    interfaces: process.env.PLUGHOP_INTERFACES ?? '',
  };
  // On the default port, the preview also works at the address that Expo prints, which has no query.
  const relay = await startRelay({ ...relayOptions, port: DEFAULT_RELAY_PORT }).catch(() =>
    startRelay({ ...relayOptions, port: 0 }),
  );
  const metroHost = process.env.PLUGHOP_INTERFACES === 'lo' ? 'localhost' : 'lan';
  const groups = [
    startProcessGroup('server', [SERVER_EXECUTABLE, 'serve', `--port=${serverPort}`]),
    startExpo('phone', ROOT_DIRECTORY, ['--dev-client', `--port=${metroPort}`, `--host=${metroHost}`]),
    startExpo('preview', join(ROOT_DIRECTORY, 'dev'), [`--port=${previewPort}`, '--host=localhost']),
  ];
  console.log(`
  Phone    Open the Plughop development build on the same network, and choose this computer (port ${metroPort}).
  Preview  ${previewOrigin}/?relayPort=${relay.port}
  Server   Port ${serverPort}. Pairing codes appear in this terminal.

  Press Ctrl-C to stop everything.
`);

  const signals = ['SIGINT', 'SIGTERM', 'SIGHUP'];
  // npm and tsx each forward a signal, and a repeated one must not interrupt the shutdown.
  signals.forEach((signal) => process.on(signal, () => undefined));
  process.exitCode = await Promise.race([
    ...signals.map((signal) => once(process, signal).then(() => 0)),
    ...groups.map((group) => group.exitCode.then(() => 1)),
  ]);
  await Promise.all([relay.close(), ...groups.map((group) => group.stop())]);
}

void new Command('npm run dev --')
  .description("Starts the server, Metro for a phone's development build, and the browser preview.")
  .option('--server-port <port>', "the server's port", Number, DEFAULT_PORT)
  .option('--metro-port <port>', "Metro's port for the phone", Number, 8081)
  .option('--preview-port <port>', "the preview's port", Number, 8082)
  .action(runDevelopmentServers)
  .parseAsync();
