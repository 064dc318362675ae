import { DatabaseProxy } from '@/dev/harness/databaseProxy';
import { PairedPlayer } from '@/dev/harness/pairedPlayer';
import { TestServer } from '@/dev/harness/testServer';
import { type ControlsDriver, openControlsDriver } from '@/dev/testing/controlsDriver';
import { createMemoryRecordStore } from '@/dev/testing/memoryStorage';
import { defineTestPlugin, describeWithRequirements, WORKER } from '@/dev/testing/requirements';
import type { RecordStore } from '@lib/storage/recordStore';

const STATE_BUNDLE = defineTestPlugin('lv2/state.lv2');

describeWithRequirements('a sound that the plugin keeps only in its state', [WORKER, STATE_BUNDLE], () => {
  let proxy: DatabaseProxy;
  let server: TestServer;
  let player: PairedPlayer;
  let recordStore: RecordStore;

  beforeAll(async () => {
    proxy = await DatabaseProxy.start();
    const mapDatabaseUrl = (url: string) => proxy.mapDatabaseUrl(url);
    server = await TestServer.start({ bundlePaths: [STATE_BUNDLE.path], mapDatabaseUrl });
    player = await PairedPlayer.pair(server, { interfaces: 'lo' });
  });
  beforeEach(() => {
    recordStore = createMemoryRecordStore();
  });
  afterAll(async () => {
    player?.close();
    await server?.dispose();
    proxy?.dispose();
  });

  const openPlugin = () => openControlsDriver(player.peer, player.findPlugin('Test State'), { recordStore });

  async function setStateVolume({ controls, captureSeconds }: ControlsDriver, volume: number) {
    controls.handleMidiMessage([0xb0, 7, volume]);
    await captureSeconds(0.2);
    await controls.flush();
  }

  /** The plugin outputs the constant level × volume / 127. */
  async function reopenAndMeasureVolume() {
    const { controls, captureSeconds, getValue } = await openPlugin();
    controls.keyboard.pressKey(60, 127);
    const samples = await captureSeconds(0.2);
    await controls.close();
    return Math.round((127 * samples.at(-1)!) / getValue('level'));
  }

  it('reopens as the snapshot that was recalled last', async () => {
    const driver = await openPlugin();
    await setStateVolume(driver, 32);
    await driver.controls.snapshots.saveSlot(0);
    await setStateVolume(driver, 100);
    await driver.controls.snapshots.recallSlot(0);
    await driver.controls.close();

    expect(await reopenAndMeasureVolume()).toBe(32);
  });

  it('survives a session that opened without it during a database outage', async () => {
    const firstDriver = await openPlugin();
    await setStateVolume(firstDriver, 48);
    await firstDriver.controls.close();
    await server.restart();

    proxy.setAvailable(false);
    const secondDriver = await openPlugin();
    proxy.setAvailable(true);
    for (const level of [0.2, 0.3, 0.4]) {
      secondDriver.setValue('level', level);
      await secondDriver.controls.flush();
    }
    await secondDriver.controls.close();

    expect(await reopenAndMeasureVolume()).toBe(48);
  });
});
