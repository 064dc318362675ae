import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createConnection, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';

import { getDatabaseUrl } from './database';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

/** Forwards a Unix socket to PostgreSQL's, so that a test can cause an outage without stopping PostgreSQL. */
export class DatabaseProxy {
  private readonly directory = mkdtempSync(join(tmpdir(), 'plughop-database-'));
  private readonly server = createServer();
  private readonly clients = new Set<Socket>();
  private isAvailable = true;

  static async start(): Promise<DatabaseProxy> {
    const { searchParams } = new URL(getDatabaseUrl('postgres'));
    const socketName = `.s.PGSQL.${searchParams.get('port') ?? process.env.PGPORT ?? 5432}`;
    const socketDirectory = searchParams.get('host') ?? process.env.PGHOST ?? DEBIAN_SOCKET_DIRECTORY;
    const proxy = new DatabaseProxy();
    proxy.server.on('connection', (client) => proxy.forwardClient(client, join(socketDirectory, socketName)));
    await once(proxy.server.listen(join(proxy.directory, socketName)), 'listening');
    return proxy;
  }

  mapDatabaseUrl(databaseUrl: string): string {
    const url = new URL(databaseUrl);
    url.searchParams.set('host', this.directory);
    return url.href;
  }

  setAvailable(isAvailable: boolean): void {
    this.isAvailable = isAvailable;
    if (!isAvailable) {
      this.clients.forEach((client) => client.destroy());
    }
  }

  dispose(): void {
    this.setAvailable(false);
    this.server.close();
    rmSync(this.directory, { recursive: true, force: true });
  }

  private forwardClient(client: Socket, databasePath: string): void {
    if (this.isAvailable) {
      this.clients.add(client);
      pipeline(client, createConnection(databasePath), client, () => this.clients.delete(client));
    } else {
      client.destroy();
    }
  }
}
