import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import { Command, Option } from 'commander';

import type { PluginFormat } from '@lib/api/types.gen';
import { MAIN_INSTANCE_ID } from '@lib/constants/protocol';
import { MAX_DATA_VALUE } from '@lib/midi/messages';
import type { AudioOutput } from '@lib/platform/audioOutput';
import type { PlayerSession } from '@lib/player/playerSession';
import { formatErrorWithDetail } from '@lib/util/errors';

import { buildServer } from '../harness/build';
import { type AddCleanup, createIntegerParser, runWithCleanup, trackDisposable } from '../harness/commandLine';
import { type PairableHost, PairedPlayer } from '../harness/pairedPlayer';
import { startPhoneHost } from '../harness/phoneHost';
import { TestServer } from '../harness/testServer';
import { captureNote, encodeWavFile } from '../smoke/noteCapture';
import { applyAssignment, type ParameterAssignment, parseAssignment } from '../smoke/parameterAssignment';
import { captureWindow } from '../smoke/windowCapture';
import { LOCKSTEP_BUFFER_SIZE, LockstepAudioOutput } from '../standins/node/lockstepAudioOutput';
import { measurePeak, measurePitch } from '../testing/audioAnalysis';

interface SmokeOptions {
  pluginName: string;
  outputFile?: string;
  screenshotFile?: string;
  midiNote: number;
  hostKind: 'desktop' | 'phone';
  pluginFormat?: PluginFormat;
  presetIndex?: number;
  effectName?: string[];
  setParameter?: ParameterAssignment[];
}

function startHost(hostKind: SmokeOptions['hostKind'], addCleanup: AddCleanup): Promise<PairableHost> {
  if (hostKind === 'phone') {
    return trackDisposable(addCleanup, startPhoneHost());
  }
  buildServer();
  return trackDisposable(addCleanup, TestServer.start());
}

async function openSound(
  player: PairedPlayer,
  audioOutput: AudioOutput,
  options: SmokeOptions,
): Promise<PlayerSession> {
  const { pluginName, pluginFormat: format, presetIndex, effectName = [], setParameter = [] } = options;
  const instrument = player.findPlugin(pluginName, { kind: 'instrument', format });
  const effects = effectName.map((name) => player.findPlugin(name, { kind: 'effect', format }));
  const session = await player.openSession(instrument, { audioOutput, bufferSize: LOCKSTEP_BUFFER_SIZE });
  for (const effect of effects) {
    await session.addEffect(effect.id);
  }
  if (presetIndex !== undefined) {
    await session.loadPreset(MAIN_INSTANCE_ID, presetIndex);
  }
  for (const assignment of setParameter) {
    await applyAssignment(session, assignment);
  }
  return session;
}

/** Rejects at the first sign of trouble, also if the session would recover from it. */
function waitForFault(session: PlayerSession): Promise<never> {
  return new Promise((_, reject) => {
    session.on('notice', ({ message }) => reject(new Error(message)));
    session.on('status', ({ error }) => error && reject(new Error(formatErrorWithDetail(error))));
  });
}

async function writeOutputFile(path: string, contents: Uint8Array): Promise<void> {
  // npm runs scripts in the project's root, and passes the caller's directory as INIT_CWD.
  const absolutePath = resolve(process.env.INIT_CWD ?? '.', path);
  await mkdir(dirname(absolutePath), { recursive: true });
  await writeFile(absolutePath, contents);
}

async function runSmokeTest(options: SmokeOptions, addCleanup: AddCleanup): Promise<void> {
  const player = await PairedPlayer.pair(await startHost(options.hostKind, addCleanup), { interfaces: 'lo' });
  addCleanup(() => player.close());
  const output = new LockstepAudioOutput();
  const session = await openSound(player, output, options);
  const samples = await Promise.race([captureNote(session, output, options.midiNote), waitForFault(session)]);

  if (options.outputFile !== undefined) {
    await writeOutputFile(options.outputFile, encodeWavFile(samples, output.sampleRate));
  }
  if (options.screenshotFile !== undefined) {
    await writeOutputFile(options.screenshotFile, await Promise.race([captureWindow(session), waitForFault(session)]));
  }

  const peak = Math.max(measurePeak(samples.left), measurePeak(samples.right));
  if (peak === 0) {
    console.warn(`warning: MIDI note ${options.midiNote} made no sound`);
  }
  const pluginIds = session.getStatus().instances.map(({ pluginId }) => pluginId);
  console.log(JSON.stringify({ pluginIds, peak, pitchHz: measurePitch(samples.left, output.sampleRate) }));
}

new Command('test:smoke')
  .description("Starts a host, pairs with it, holds a note for 2 s through the app's player, and saves what it heard.")
  .requiredOption('--plugin-name <name>', 'the instrument')
  .option('--output-file <path>', 'the 24-bit WAV file to write')
  .option('--screenshot-file <path>', "the PNG file to write the instrument's window to")
  .option('--midi-note <note>', 'the note to hold', createIntegerParser(0, MAX_DATA_VALUE), 69)
  .addOption(new Option('--host-kind <kind>', 'the host').choices(['desktop', 'phone']).default('desktop'))
  .addOption(new Option('--plugin-format <format>', 'used wherever a plugin has it').choices(['lv2', 'vst3', 'clap']))
  .option('--preset-index <index>', "the instrument's preset, from 0", createIntegerParser(0, 2 ** 31 - 1))
  .option('--effect-name <name>', 'an effect to append; repeatable', (name, names: string[] = []) => [...names, name])
  .option(
    '--set-parameter <name=value>',
    'set after the preset, by name or id, as in "cutoff=1.2 kHz"; repeatable',
    (argument, assignments: ParameterAssignment[] = []) => [...assignments, parseAssignment(argument)],
  )
  .action((options: SmokeOptions) => runWithCleanup((addCleanup) => runSmokeTest(options, addCleanup)))
  .parse();
