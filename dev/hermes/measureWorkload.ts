import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

import { ROOT_DIRECTORY } from '../harness/paths';
import { SUCCESS_LINE } from './workload';

const HERMES_EXECUTABLE = join(
  ROOT_DIRECTORY,
  'node_modules/hermes-engine-cli',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermes',
);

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
export function measureWorkload(workload: WorkloadReference, blockCount: number, runCount: number): WorkloadCost {
  const script = buildScript(workload);
  const scratchDirectory = mkdtempSync(join(tmpdir(), 'plughop-hermes-'));
  try {
    const [setUpSeconds, totalSeconds] = [0, blockCount].map((count) => {
      const bytecodePath = compileScript(`var BLOCK_COUNT = ${count};\n${script}`, scratchDirectory);
      return Math.min(...Array.from({ length: runCount }, () => measureCpuSeconds(bytecodePath)));
    });
    return { setUpSeconds, secondsPerBlock: (totalSeconds - setUpSeconds) / blockCount };
  } finally {
    rmSync(scratchDirectory, { recursive: true });
  }
}

/** The app's Babel preset lowers the syntax that this release of Hermes lacks, such as classes. */
function buildScript({ moduleName, exportName }: WorkloadReference): string {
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
        { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false, worklets: false, reanimated: false },
      ],
    ],
  });
  return result?.code ?? '';
}

function compileScript(script: string, outputDirectory: string): string {
  const scriptPath = join(outputDirectory, 'workload.js');
  const bytecodePath = join(outputDirectory, 'workload.hbc');
  writeFileSync(scriptPath, script);
  execFileSync(HERMES_EXECUTABLE, ['-O', '-w', '-emit-binary', '-out', bytecodePath, scriptPath]);
  return bytecodePath;
}

/** Node does not report a child's CPU time, so bash's `time` does. */
function measureCpuSeconds(bytecodePath: string): number {
  const output = execFileSync('bash', ['-c', '{ time "$0" "$1"; } 2>&1', HERMES_EXECUTABLE, bytecodePath], {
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
