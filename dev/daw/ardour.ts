import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readdirSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { DISTRIBUTION_DIRECTORY } from '../harness/paths';
import type { TestServer } from '../harness/testServer';
import { defineTool } from '../testing/requirements';
import { readWithSox } from '../testing/sox';
import { LineProcess } from './lineProcess';

export const ARDOUR = defineTool('ardour7-lua', 'ardour');
const LIBRARY_DIRECTORY = '/usr/lib/ardour7';

type LuaValue = string | number | LuaValue[];

function formatLuaValue(value: LuaValue): string {
  return Array.isArray(value) ? `{${value.map(formatLuaValue).join()}}` : JSON.stringify(value);
}

/** Ardour without a window or a sound card, with the plugins of dist/ and the LV2 plugins of its server. */
export class Ardour {
  readonly projectDirectory: string;
  private readonly homeDirectory: string;
  private readonly process: LineProcess;

  constructor(server: TestServer) {
    this.homeDirectory = mkdtempSync(join(server.scratchDirectory, 'ardour-'));
    this.projectDirectory = join(this.homeDirectory, 'project');
    const bundlePath = join(this.homeDirectory, '.vst3/Plughop.vst3');
    mkdirSync(join(this.homeDirectory, '.vst3'));
    symlinkSync(join(DISTRIBUTION_DIRECTORY, 'Plughop.vst3'), bundlePath);
    cpSync(join(__dirname, 'float.preset'), join(this.homeDirectory, '.config/ardour7/export/float.preset'));

    const environment = {
      ...server.environment,
      HOME: this.homeDirectory,
      PLUGHOP_DATA_DIRECTORY: server.dataDirectory,
      // Ardour 7.3's AVX-512 mixing routines corrupt its heap during an export.
      ARDOUR_FPU_FLAGS: '0',
    };
    execFileSync(join(LIBRARY_DIRECTORY, 'ardour-vst3-scanner'), ['-f', bundlePath], {
      env: { ...environment, LD_LIBRARY_PATH: LIBRARY_DIRECTORY },
    });
    this.process = new LineProcess([ARDOUR.path, join(__dirname, 'ardour.lua')], environment);
  }

  /** Calls a function of ardour.lua. */
  async callFunction(name: string, ...values: LuaValue[]): Promise<number | null> {
    const line = `${name}(${values.map(formatLuaValue).join()})`;
    return (await this.process.sendLine<{ result: number | null }>(line)).result;
  }

  /** Exports the start of the project, and returns the left channel. */
  async exportMaster(frameCount: number): Promise<Float32Array> {
    const directory = mkdtempSync(join(this.homeDirectory, 'export-'));
    await this.callFunction('export_master', directory, frameCount);
    return readWithSox(join(directory, readdirSync(directory)[0])).left;
  }

  close(): Promise<void> {
    return this.process.close();
  }
}
