import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';

/** Returns the address of the database `name` on the PostgreSQL server that DATABASE_URL names. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///plughop');
  url.pathname = `/${name}`;
  return url.href;
}

interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Chooses an unused database name. The server creates the database when it first connects. */
export function reserveScratchDatabase(): ScratchDatabase {
  const name = `plughop_test_${randomBytes(6).toString('hex')}`;
  return {
    url: getDatabaseUrl(name),
    async drop() {
      const statement = `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`;
      await promisify(execFile)('psql', ['--no-psqlrc', '--command', statement, getDatabaseUrl('postgres')]);
    },
  };
}
