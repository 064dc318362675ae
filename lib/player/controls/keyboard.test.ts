import { measurePeak, measurePitch } from '@/dev/testing/audioAnalysis';
import { openControlsDriver, SAMPLE_RATE } from '@/dev/testing/controlsDriver';
import { waitForSessionState } from '@/dev/testing/sessionListener';
import { TestPeer } from '@/dev/testPeer/testPeer';

beforeEach(() => jest.useFakeTimers({ advanceTimers: 1 }));
afterEach(() => jest.useRealTimers());

async function openKeyboard() {
  const peer = new TestPeer({ latencyMs: 0 });
  const { controls, setValue, captureSeconds } = await openControlsDriver(peer, peer.getPluginList().plugins[0]);
  const { keyboard } = controls;
  setValue('release', 10);
  return {
    peer,
    controls,
    keyboard,
    captureSeconds,
    tapKey(note: number) {
      keyboard.pressKey(note, 100);
      keyboard.releaseKey(note);
    },
    isAudible: async () => measurePeak((await captureSeconds(0.2)).slice(-1000)) > 0.001,
  };
}

it('keeps a note sounding until the last finger leaves its key', async () => {
  const { keyboard, tapKey, isAudible } = await openKeyboard();
  keyboard.pressKey(60, 100);
  tapKey(60);
  expect(await isAudible()).toBe(true);
  keyboard.releaseKey(60);
  expect(await isAudible()).toBe(false);
});

it('holds a note until its key is tapped again', async () => {
  const { keyboard, tapKey, isAudible } = await openKeyboard();
  keyboard.setHold(true);
  tapKey(60);
  expect(await isAudible()).toBe(true);
  tapKey(60);
  expect(await isAudible()).toBe(false);
});

it('releases held notes when Hold is switched off', async () => {
  const { keyboard, tapKey, isAudible } = await openKeyboard();
  keyboard.setHold(true);
  tapKey(60);
  keyboard.setHold(false);
  expect(await isAudible()).toBe(false);
});

it("silences a controller's sustained note on Panic", async () => {
  const { keyboard, isAudible } = await openKeyboard();
  keyboard.sendMessage([0xb3, 64, 127]);
  keyboard.sendMessage([0x93, 60, 100]);
  keyboard.sendPanic();
  expect(await isAudible()).toBe(false);
});

it('sends each note-off on Panic, for plugins that ignore All Notes Off', async () => {
  const { controls, keyboard } = await openKeyboard();
  keyboard.sendMessage([0x93, 60, 100]);
  const sendMidi = jest.spyOn(controls.session, 'sendMidi');
  keyboard.sendPanic();
  expect(sendMidi).toHaveBeenCalledWith([0x83, 60, 0]);
});

it('ends a sustained note although MIDI learn captures the release of the pedal', async () => {
  const { controls, tapKey, isAudible } = await openKeyboard();
  controls.handleMidiMessage([0xb0, 64, 127]);
  tapKey(60);
  controls.midiMapping.startLearn(0);
  controls.handleMidiMessage([0xb0, 64, 0]);
  expect(await isAudible()).toBe(false);
});

it("reports a controller's notes, so that their keys light", async () => {
  const { keyboard } = await openKeyboard();
  const listener = jest.fn();
  keyboard.events.on('note', listener);
  keyboard.sendMessage([0x93, 60, 100]);
  keyboard.sendMessage([0x93, 60, 0]);
  expect(listener.mock.calls).toEqual([
    [60, true],
    [60, false],
  ]);
});

it('plays in tune after the pitch wheel returned while the link was down', async () => {
  const { peer, controls, captureSeconds } = await openKeyboard();
  controls.keyboard.setPitchBend(1);
  await captureSeconds(0.1);
  peer.dropLink();
  await waitForSessionState(controls.session, 'reconnecting');
  controls.keyboard.setPitchBend(0);
  await peer.restoreLink();
  await waitForSessionState(controls.session, 'open');

  controls.keyboard.pressKey(69, 100);
  await captureSeconds(0.2);

  expect(measurePitch(await captureSeconds(0.2), SAMPLE_RATE)).toBeCloseTo(440, -1);
});

it('keeps a held note through a move to another link', async () => {
  const { peer, keyboard, isAudible } = await openKeyboard();
  keyboard.pressKey(60, 100);
  peer.moveToOtherLink();
  await jest.advanceTimersByTimeAsync(10);
  expect(await isAudible()).toBe(true);
  keyboard.releaseKey(60);
  expect(await isAudible()).toBe(false);
});

it('ends a note whose key and pedal went up during a move to another link', async () => {
  const { peer, keyboard, isAudible } = await openKeyboard();
  keyboard.sendMessage([0xb0, 64, 127]);
  keyboard.pressKey(60, 100);
  peer.moveToOtherLink();
  keyboard.releaseKey(60);
  keyboard.sendMessage([0xb0, 64, 0]);
  await jest.advanceTimersByTimeAsync(10);
  expect(await isAudible()).toBe(false);
});
