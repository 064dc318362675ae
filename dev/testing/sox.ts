import { execFileSync } from 'node:child_process';

interface SoundFile {
  sampleRate: number;
  bitDepth: number;
  channelCount: number;
  left: Float32Array;
}

/** Reads a sound file with sox, a decoder that shares no code with ours. */
export function readWithSox(path: string): SoundFile {
  const readProperty = (flag: string): number => Number(execFileSync('sox', ['--info', '-V1', flag, path]));
  const bytes = execFileSync('sox', ['-V1', path, '--type', 'f32', '-', 'remix', '1'], { maxBuffer: Infinity });
  return {
    sampleRate: readProperty('-r'),
    bitDepth: readProperty('-b'),
    channelCount: readProperty('-c'),
    left: new Float32Array(new Uint8Array(bytes).buffer),
  };
}
