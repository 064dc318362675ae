import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';

import axios from 'axios';

import { reserveScratchDatabase } from './database';
import { SERVER_EXECUTABLE } from './paths';
import { ServerProcess } from './serverProcess';

export interface TestServerOptions {
  /** The device name. Default: "Studio PC". */
  name?: string;
  /** The only plugin bundles that the server sees. Default: every installed plugin. */
  bundlePaths?: string[];
  /** Default: build/bin/plughop, which has no desktop window. */
  executablePath?: string;
  /** The network namespace to run in. */
  namespace?: string;
  /** A command that executes the server, such as `taskset`. */
  commandPrefix?: string[];
  /** The value of --interfaces. Default: `lo`. */
  interfaces?: string;
  /** Further arguments of `plughop serve`. */
  serveArguments?: string[];
  /** Further environment variables. */
  environment?: Record<string, string>;
  /** Changes the scratch database's address before the server gets it, for example to add a proxy. */
  mapDatabaseUrl?: (url: string) => string;
}

/** The real server from build/bin, with its own port, data directory, HOME and database. */
export class TestServer {
  readonly scratchDirectory = mkdtempSync(join(tmpdir(), 'plughop-'));
  readonly dataDirectory = join(this.scratchDirectory, 'data');
  readonly adminSocketPath = join(this.dataDirectory, 'sockets/admin.sock');
  /** The search path when `bundlePaths` is set. A bundle that is added here counts as newly installed. */
  readonly pluginDirectory = join(this.scratchDirectory, 'plugins');
  readonly environment: NodeJS.ProcessEnv;
  port = 0;
  deviceId = '';
  process: ServerProcess;
  private readonly executablePath: string;
  private readonly database = reserveScratchDatabase();

  /** Resolves when the server listens and has finished its first plugin scan. */
  static async start(options: TestServerOptions = {}): Promise<TestServer> {
    const server = new TestServer(options);
    try {
      await server.waitUntilReady();
    } catch (error) {
      await server.dispose();
      throw error;
    }
    return server;
  }

  private constructor(private readonly options: TestServerOptions) {
    this.executablePath = options.executablePath ?? SERVER_EXECUTABLE;
    this.environment = this.createEnvironment();
    this.process = this.spawnServer(0);
  }

  /** Returns the next pairing code that the server shows. */
  async takePairingCode(): Promise<string> {
    return String((await this.process.takeLogRecord('pairing code')).code);
  }

  /** Runs a `plughop` subcommand against this server's data, and returns its standard output. */
  async runCommand(...commandArguments: string[]): Promise<string> {
    const allArguments = [...commandArguments, '--data-directory', this.dataDirectory];
    return (await promisify(execFile)(this.executablePath, allArguments, { env: this.environment })).stdout;
  }

  /** Calls a route of server/api/local.yaml, and returns the response's body. */
  async sendAdminRequest<Body>(method: 'GET' | 'DELETE', path: string): Promise<Body> {
    const options = { method, socketPath: this.adminSocketPath, proxy: false } as const;
    return (await axios<Body>(`http://localhost${path}`, options)).data;
  }

  /** Ends the process and keeps its data for `restart`. */
  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    return this.process.stop(signal);
  }

  /** Starts the same device again. A `port` of 0 picks another free port. */
  async restart(port: number = this.port): Promise<void> {
    await this.stop();
    this.process = this.spawnServer(port);
    await this.waitUntilReady();
  }

  /** Ends the process and deletes its database and files. */
  async dispose(): Promise<void> {
    await this.stop();
    rmSync(this.scratchDirectory, { recursive: true, force: true });
    await this.database.drop();
  }

  private async waitUntilReady(): Promise<void> {
    const record = await this.process.takeLogRecord('listening');
    this.port = Number(record.port);
    this.deviceId = String(record.deviceId);
    await this.process.takeLogRecord('scan finished');
  }

  private spawnServer(port: number): ServerProcess {
    const { name = 'Studio PC', namespace, commandPrefix = [], serveArguments = [] } = this.options;
    const prefix = namespace === undefined ? commandPrefix : ['ip', 'netns', 'exec', namespace, ...commandPrefix];
    const flags = [`--port=${port}`, `--name=${name}`, `--data-directory=${this.dataDirectory}`, '--log-format=json'];
    return new ServerProcess([...prefix, this.executablePath, 'serve', ...flags, ...serveArguments], this.environment);
  }

  /** Passes on few variables, so that plugins reach neither the user's display, sound server nor files. */
  private createEnvironment(): NodeJS.ProcessEnv {
    const { bundlePaths, interfaces = 'lo', environment, mapDatabaseUrl } = this.options;
    const homeDirectory = join(this.scratchDirectory, 'home');
    mkdirSync(homeDirectory);
    mkdirSync(this.pluginDirectory);
    bundlePaths?.forEach((path) => symlinkSync(path, join(this.pluginDirectory, basename(path))));
    const inherited = Object.entries(process.env).filter(([name]) =>
      /^(PG.*|USER|((LV2|VST3|CLAP)_)?PATH)$/.test(name),
    );
    const searchPath = this.pluginDirectory;
    return {
      ...Object.fromEntries(inherited),
      ...(bundlePaths && { LV2_PATH: searchPath, VST3_PATH: searchPath, CLAP_PATH: searchPath }),
      NODE_ENV: 'test',
      HOME: homeDirectory,
      DATABASE_URL: mapDatabaseUrl?.(this.database.url) ?? this.database.url,
      PLUGHOP_INTERFACES: interfaces,
      ...environment,
    };
  }
}
