import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { extname, join } from 'node:path';

import { exportBundles } from './expoExport';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from './paths';

const PREVIEW_DIRECTORY = join(BUILD_DIRECTORY, 'preview');
const CONTENT_TYPES: Record<string, string> = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css' };

/** Exports the browser preview as static files. */
export function exportPreview(): void {
  exportBundles(join(ROOT_DIRECTORY, 'dev'), PREVIEW_DIRECTORY, ['--platform=web', '--no-minify']);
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
