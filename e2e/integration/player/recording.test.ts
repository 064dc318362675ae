import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { LockstepAudioOutput } from '@/dev/standins/node/lockstepAudioOutput';
import { createNodeRecordingFiles } from '@/dev/standins/node/recordingFiles';
import { measureLargestStep, measurePeak, measurePitch } from '@/dev/testing/audioAnalysis';
import { createMemoryRecordStore } from '@/dev/testing/memoryStorage';
import { describeWithRequirements, PROBE_BUNDLE, SOX, WORKER } from '@/dev/testing/requirements';
import { setUpServerSessions } from '@/dev/testing/serverSessions';
import { readWithSox } from '@/dev/testing/sox';
import { Recorder } from '@lib/player/recording/recorder';
import { RecordingLibrary } from '@lib/player/recording/recordingLibrary';

const COSINE_SIGNAL = 1;

describeWithRequirements('recording from the real server', [WORKER, PROBE_BUNDLE, SOX], () => {
  const { openSession } = setUpServerSessions([PROBE_BUNDLE]);
  let directory: string;

  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'plughop-recordings-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  /** Records a 440 Hz cosine with a peak of 0.5. */
  async function startRecording(sampleRate = 48_000) {
    const output = new LockstepAudioOutput(sampleRate);
    const { session, findAddress, captureAudio } = await openSession('Test Probe', { output });
    session.setParameter(findAddress('signal'), COSINE_SIGNAL);
    session.sendMidi([0x90, 69, 127]);
    await captureAudio();
    const library = new RecordingLibrary(createNodeRecordingFiles(directory), createMemoryRecordStore());
    const recorder = new Recorder(library, randomUUID);
    await recorder.start(session);

    async function finishRecording() {
      await recorder.stop();
      return readWithSox(fileURLToPath(library.getRecordings()[0].fileUri));
    }
    return { session, output, finishRecording };
  }

  it("writes 5 s as a 24-bit WAV at the session's sample rate", async () => {
    const { output, finishRecording } = await startRecording(44_100);
    await output.captureSeconds(5);
    const { left, ...format } = await finishRecording();
    expect(format).toEqual({ sampleRate: 44_100, bitDepth: 24, channelCount: 2 });
    expect(left.length / 44_100).toBeCloseTo(5, 0);
    expect(measurePitch(left, 44_100)).toBeCloseTo(440, 1);
  });

  it('captures the signal on the route none', async () => {
    const { session, output, finishRecording } = await startRecording();
    await session.setOutput('none');
    await output.captureSeconds(1);
    expect(measurePeak((await finishRecording()).left.subarray(-1000))).toBeCloseTo(0.5, 3);
  });

  it('has no gap where the output had an underrun', async () => {
    const { output, finishRecording } = await startRecording();
    output.skipSeconds(0.9);
    await output.captureSeconds(1.1);
    const { left } = await finishRecording();
    expect(left.length / 48_000).toBeCloseTo(2, 0);
    expect(measureLargestStep(left)).toBeCloseTo((0.5 * 2 * Math.PI * 440) / 48_000, 4);
  });
});
