import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { availableParallelism } from 'node:os';
import { extname, join } from 'node:path';

import { BUILD_DIRECTORY, ROOT_DIRECTORY } from './paths';

const PREVIEW_DIRECTORY = join(BUILD_DIRECTORY, 'preview');
const CONTENT_TYPES: Record<string, string> = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css' };

/** Exports the browser preview as static files. */
export function exportPreview(): void {
  // On two cores, Metro's default is one worker.
  const workerOption = `--max-workers=${availableParallelism()}`;
  const exportArguments = [
    'export',
    '--platform=web',
    '--no-minify',
    workerOption,
    `--output-dir=${PREVIEW_DIRECTORY}`,
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    cwd: join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Serves the exported preview on a free loopback port. */
export async function servePreview(): Promise<{ url: string; close: () => Promise<void> }> {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const path = join(PREVIEW_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    const contentType = CONTENT_TYPES[extname(path)] ?? 'application/octet-stream';
    readFile(path).then(
      (contents) => response.writeHead(200, { 'Content-Type': contentType }).end(contents),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
