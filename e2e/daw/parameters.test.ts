import { pollUntil } from '../../dev/testing/pollUntil';
import { CALF_BUNDLE, describeWithRequirements } from '../../dev/testing/requirements';
import { ENDLESS_FRAME_COUNT, setUpTestHost } from './fixtures';
import { readDocument } from './savedState';

const LEVEL = { instanceId: 0, index: 0 };

describeWithRequirements('parameter slots', [CALF_BUNDLE], () => {
  const fixture = setUpTestHost('address', { bundlePaths: [CALF_BUNDLE.path] });

  it('shows the name, unit and value of a real plugin’s parameter', async () => {
    const { studio, daw } = fixture;
    const { track, id } = await studio.addInstance(daw, 'remote');
    const pluginId = 'lv2:http://calf.sourceforge.net/plugins/Monosynth';
    await studio.client.choosePlugin(id, { deviceId: studio.host.deviceId, pluginId });
    await track.waitForStatus('Calf Monosynth on Studio PC');
    const editor = await studio.client.openEditor(id);
    const index = editor.getStatus().instances[0].parameters.findIndex((parameter) => parameter.id === 'cutoff');

    editor.setParameter({ instanceId: 0, index }, 400);

    // 400 Hz is the geometric mean of the range, 10 Hz to 16 kHz.
    expect(
      await pollUntil(
        () => track.readParameter(index),
        ({ text }) => text === '400',
      ),
    ).toMatchObject({
      title: 'Cutoff',
      unit: 'Hz',
      value: expect.closeTo(0.5),
      parsedValue: expect.closeTo(0.5),
    });
  });

  it('shows the label of a choice', async () => {
    const { track } = await fixture.studio.openTestPlugin(fixture.daw, 'probe');

    await track.automateParameter(1, 0.5);
    await track.bounce(128);

    expect(await track.readParameter(1)).toMatchObject({ text: 'Transport', stepCount: 4, parsedValue: 0.5 });
  });

  it('shows the DAW’s automation in the window', async () => {
    const { track, id } = await fixture.studio.openTestPlugin(fixture.daw, 'probe');
    const editor = await fixture.studio.client.openEditor(id);

    await track.automateParameter(0, 0.75);
    await track.bounce(128);

    expect(
      await pollUntil(
        () => editor.getParameter(LEVEL)?.value,
        (value) => value !== 0.5,
      ),
    ).toBe(0.75);
  });

  it('moves the slots to a preset’s values', async () => {
    const { track, id } = await fixture.studio.openTestPlugin(fixture.daw, 'probe');
    const editor = await fixture.studio.client.openEditor(id);

    await editor.loadPreset(0, editor.getStatus().instances[0].presetNames.indexOf('Quiet'));

    await pollUntil(
      () => track.readParameter(0),
      ({ value }) => value === 0.125,
    );
    expect(await track.measureNoteLevel()).toBe(0.125);
  });

  it('ends a drag in the window at its last value, although the DAW returns each edit late', async () => {
    const { track, id } = await fixture.studio.openTestPlugin(fixture.daw, 'probe', { blockFrameCount: 2048 });
    const editor = await fixture.studio.client.openEditor(id);
    const origins = new Set<string>();
    editor.on('parameters', (_, origin) => origins.add(origin));
    await track.startRender('realTime', ENDLESS_FRAME_COUNT);

    for (let step = 1; step <= 16; step++) {
      editor.setParameter(LEVEL, step / 64);
      await pollUntil(
        () => track.readParameter(0),
        ({ value }) => value === step / 64,
      );
    }
    await track.finishRender({ stopsEarly: true });

    expect(await track.measureNoteLevel()).toBe(0.25);
    expect([...origins]).toEqual(['player']);
  });

  it('assigns a parameter beyond the first 128 to a slot', async () => {
    const { track, id } = await fixture.studio.openTestPlugin(fixture.daw, 'many_parameters');

    await fixture.studio.client.assignSlot(id, { slotIndex: 5, parameterIndex: 4999 });

    await pollUntil(
      () => track.readParameter(5),
      ({ title }) => title.includes('4999'),
    );
    expect(readDocument(await track.saveState()).pluginState.paramMap.slice(4, 7)).toEqual([4, 4999, 6]);
  });

  it('automates a moved parameter only through its new slot', async () => {
    const { track, id } = await fixture.studio.openTestPlugin(fixture.daw, 'probe');
    await fixture.studio.client.assignSlot(id, { slotIndex: 127, parameterIndex: LEVEL.index });

    await track.automateParameter(127, 0.25);
    await track.automateParameter(0, 1);

    expect(await track.measureNoteLevel()).toBe(0.25);
  });

  it.each([
    [{ slotIndex: 128, parameterIndex: 0 }, 'slotIndex'],
    [{ slotIndex: 0, parameterIndex: 2 }, 'index 2'],
  ])('refuses the assignment %j', async (assignment, expectedText) => {
    const { id } = await fixture.studio.openTestPlugin(fixture.daw, 'probe');

    await expect(fixture.studio.client.assignSlot(id, assignment)).rejects.toThrow(expectedText);
  });
});
