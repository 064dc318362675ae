import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

import { ROOT_DIRECTORY } from '../harness/paths';
import { SUCCESS_LINE } from './workload';

export interface Engine {
  title: string;
  executablePath: string;
  /** Tells the app's Babel preset which syntax to lower. */
  transformProfile: 'hermes-v0' | 'hermes-stable';
}

/** React Native ships Hermes V1, but the only engine on npm is the older and slower 0.12. */
export function selectEngine(): Engine {
  const hermesV1Path = process.env.HERMES_V1_PATH;
  if (hermesV1Path) {
    return { title: 'Hermes V1', executablePath: hermesV1Path, transformProfile: 'hermes-stable' };
  }
  const platformDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const executablePath = join(ROOT_DIRECTORY, 'node_modules/hermes-engine-cli', platformDirectory, 'hermes');
  return { title: 'Hermes 0.12', executablePath, transformProfile: 'hermes-v0' };
}

export interface WorkloadReference {
  /** A file in dev/hermes/workloads. */
  moduleName: string;
  /** The WorkloadFactory that it exports. */
  exportName: string;
}

export interface WorkloadCost {
  /** Includes the start of Hermes. */
  setUpSeconds: number;
  secondsPerBlock: number;
}

/** Measures CPU time, and takes the fastest of `runCount` runs, because other processes can only add to it. */
export function measureWorkload(
  engine: Engine,
  workload: WorkloadReference,
  blockCount: number,
  runCount: number,
): WorkloadCost {
  const script = buildScript(engine, workload);
  const scratchDirectory = mkdtempSync(join(tmpdir(), 'plughop-hermes-'));
  try {
    const [setUpSeconds, totalSeconds] = [0, blockCount].map((count) => {
      const bytecodePath = compileScript(engine, `var BLOCK_COUNT = ${count};\n${script}`, scratchDirectory);
      return Math.min(...Array.from({ length: runCount }, () => measureCpuSeconds(engine, bytecodePath)));
    });
    return { setUpSeconds, secondsPerBlock: (totalSeconds - setUpSeconds) / blockCount };
  } finally {
    rmSync(scratchDirectory, { recursive: true });
  }
}

function buildScript({ transformProfile }: Engine, { moduleName, exportName }: WorkloadReference): string {
  const entryPoint = `
    import { runWorkload } from './workload';
    import { ${exportName} } from './workloads/${moduleName}';
    runWorkload(${exportName}, BLOCK_COUNT);`;
  const { outputFiles } = buildSync({
    stdin: { contents: entryPoint, resolveDir: __dirname },
    bundle: true,
    write: false,
  });
  const result = transformSync(outputFiles[0].text, {
    filename: 'workload.js',
    configFile: false,
    compact: false,
    presets: [
      [
        'babel-preset-expo',
        { unstable_transformProfile: transformProfile, enableBabelRuntime: false, worklets: false, reanimated: false },
      ],
    ],
  });
  return result?.code ?? '';
}

function compileScript({ executablePath }: Engine, script: string, outputDirectory: string): string {
  const scriptPath = join(outputDirectory, 'workload.js');
  const bytecodePath = join(outputDirectory, 'workload.hbc');
  writeFileSync(scriptPath, script);
  execFileSync(executablePath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, scriptPath]);
  return bytecodePath;
}

/** Node does not report a child's CPU time, so bash's `time` does. */
function measureCpuSeconds({ executablePath }: Engine, bytecodePath: string): number {
  const output = execFileSync('bash', ['-c', '{ time "$0" "$1"; } 2>&1', executablePath, bytecodePath], {
    encoding: 'utf8',
    env: { ...process.env, LC_ALL: 'C', TIMEFORMAT: '%3U %3S' },
  });
  const [resultLine, timeLine] = output.split('\n');
  if (resultLine !== SUCCESS_LINE) {
    throw new Error(`the workload failed:\n${output}`);
  }
  const [userSeconds, systemSeconds] = timeLine.split(' ').map(Number);
  return userSeconds + systemSeconds;
}
