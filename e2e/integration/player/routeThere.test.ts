import { randomUUID } from 'node:crypto';
import { devNull, tmpdir } from 'node:os';
import { join } from 'node:path';

import type { ProcessGroup } from '@/dev/harness/processGroup';
import { startPulseAudio } from '@/dev/harness/pulseAudio';
import { createMemoryRecordingFiles } from '@/dev/testing/memoryRecordingFiles';
import { createMemoryRecordStore } from '@/dev/testing/memoryStorage';
import { waitForValue } from '@/dev/testing/network/waitForValue';
import { describeWithRequirements, PROBE_BUNDLE, PULSEAUDIO, WORKER } from '@/dev/testing/requirements';
import { setUpServerSessions } from '@/dev/testing/serverSessions';
import { Recorder } from '@lib/player/recording/recorder';
import { RecordingLibrary } from '@lib/player/recording/recordingLibrary';

describeWithRequirements('the route there on the real server', [WORKER, PROBE_BUNDLE, PULSEAUDIO], () => {
  const socketPath = join(tmpdir(), `plughop-pulse-${randomUUID()}`);
  // The last two hide the user's own sound systems.
  const environment = { PULSE_SERVER: `unix:${socketPath}`, ALSA_CONFIG_PATH: devNull, JACK_DEFAULT_SERVER: 'none' };
  const { getServer, openSession } = setUpServerSessions([PROBE_BUNDLE], { environment });
  let pulseAudio: ProcessGroup | undefined;

  afterEach(() => pulseAudio?.stop());

  async function startNullSink() {
    pulseAudio = await startPulseAudio(socketPath, ['Speakers'], getServer().environment);
  }

  /** The probe then outputs the constant 0.5. */
  async function holdNote() {
    const testSession = await openSession('Test Probe');
    testSession.session.sendMidi([0x90, 69, 127]);
    await testSession.captureAudio();
    return testSession;
  }

  it('is refused by a host without a sound output, and the note goes on here', async () => {
    const { session, captureAudio } = await holdNote();
    await expect(session.setOutput('there')).rejects.toMatchObject({ code: 'output_unavailable' });
    expect((await captureAudio()).at(-1)).toBe(0.5);
  });

  it('is recorded on this device', async () => {
    await startNullSink();
    const { session } = await holdNote();
    await session.setOutput('there');
    const library = new RecordingLibrary(createMemoryRecordingFiles(), createMemoryRecordStore());
    const recorder = new Recorder(library, randomUUID);
    await recorder.start(session);
    await waitForValue(
      { subscribe: (listener) => session.on('audio', listener) },
      () => recorder.getDurationSec() > 0.3,
    );
    await recorder.stop();
    expect(new Set(library.getRecordings()[0].peaks)).toEqual(new Set([0.5]));
  });

  it("returns to here with the held note when the host's sound output fails", async () => {
    await startNullSink();
    const { session, notices, captureAudio } = await holdNote();
    await session.setOutput('there');
    await pulseAudio?.stop();
    await waitForValue({ subscribe: (listener) => session.on('notice', listener) }, () => notices.length > 0);
    expect(notices).toMatchObject([{ kind: 'output_failed' }]);
    expect((await captureAudio()).at(-1)).toBe(0.5);
  });
});
