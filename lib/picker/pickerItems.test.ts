import type { PluginEntry, PluginList } from '@lib/api';

import { listPickerItems, type PickerCriteria } from './pickerItems';
import { getPluginGroups, selectVariant } from './pluginGroups';

function createEntry(name: string, details: Partial<PluginEntry> = {}): PluginEntry {
  const { format = 'lv2' } = details;
  const defaults = {
    deviceId: 'pc',
    vendor: 'Northlight',
    kind: 'instrument',
    needsHelper: false,
    hasWindow: false,
  } as const;
  return { ...defaults, id: `${format}:${name}`, name, format, ...details };
}

function createList(plugins: PluginEntry[], details: Partial<PluginList> = {}): PluginList {
  return { revision: '1', isScanning: false, plugins, ...details };
}

/** Returns one line for each row: a device's id and notice, or the names of its plugins. */
function listRows(lists: Record<string, PluginList | undefined>, criteria: Partial<PickerCriteria> = {}): string[] {
  const allCriteria: PickerCriteria = {
    filter: 'instrument',
    query: '',
    favoritePluginIds: [],
    columnCount: 1,
    ...criteria,
  };
  return listPickerItems(new Map(Object.entries(lists)), allCriteria).map((item) =>
    item.type === 'device'
      ? `[${item.deviceId}]${item.notice?.message ?? ''}`
      : item.groups.map(({ variants }) => variants[0].name).join(),
  );
}

describe('listPickerItems', () => {
  const mixedList = createList([
    createEntry('poly'),
    createEntry('Echo', { kind: 'effect' }),
    createEntry('Vault', { kind: 'unknown' }),
  ]);

  it('lists instruments and unread bundles by name, whatever their letter case', () => {
    expect(listRows({ pc: mixedList })).toEqual(['[pc]', 'poly', 'Vault']);
  });

  it('lists an unread bundle under Effects too', () => {
    expect(listRows({ pc: mixedList }, { filter: 'effect' })).toEqual(['[pc]', 'Echo', 'Vault']);
  });

  it('lists favorites of both kinds', () => {
    const favoritePluginIds = ['lv2:poly', 'lv2:Echo'];
    expect(listRows({ pc: mixedList }, { filter: 'favorites', favoritePluginIds })).toEqual(['[pc]', 'Echo', 'poly']);
  });

  it('matches words of the name and vendor in any order, without accents', () => {
    const list = createList([createEntry('Électrique'), createEntry('Bass')]);
    expect(listRows({ pc: list }, { query: ' north ELEC ' })).toEqual(['[pc]', 'Électrique']);
  });

  it('omits a device without a match', () => {
    expect(listRows({ pc: mixedList, laptop: createList([]) }, { query: 'poly' })).toEqual(['[pc]', 'poly']);
  });

  it('lists the chosen device first', () => {
    expect(listRows({ pc: mixedList, laptop: mixedList }, { firstDeviceId: 'laptop' })[0]).toBe('[laptop]');
  });

  it('fills each row with columnCount plugins', () => {
    const list = createList(['A', 'B', 'C'].map((name) => createEntry(name)));
    expect(listRows({ pc: list }, { columnCount: 2 })).toEqual(['[pc]', 'A,B', 'C']);
  });

  it.each([
    ['has not answered', undefined, 'Getting its plugins'],
    ['is scanning', createList([], { isScanning: true }), 'Scanning'],
    ['has no plugins', createList([]), 'No plugins found'],
    ['has only effects', createList([createEntry('Echo', { kind: 'effect' })]), 'No instruments'],
    ['cannot host', createList([], { hostingError: 'Linux only' }), 'Linux only'],
  ])('explains a device that %s', (_, list, expected) => {
    expect(listRows({ pc: list })).toEqual([expect.stringContaining(expected)]);
  });
});

describe('getPluginGroups', () => {
  it('merges the formats of one plugin', () => {
    expect(getPluginGroups(createList([createEntry('Poly', { format: 'vst3' }), createEntry('Poly')]))).toHaveLength(1);
  });

  it.each<[string, Partial<PluginEntry>]>([
    ['another vendor', { format: 'vst3', vendor: 'Ivory Hall' }],
    ['another kind', { format: 'vst3', kind: 'effect' }],
    ['the same format', { id: 'lv2:other' }],
    ['a shared channel', { format: 'shared' }],
  ])('keeps a plugin of the same name apart if it has %s', (_, details) => {
    expect(getPluginGroups(createList([createEntry('Poly'), createEntry('Poly', details)]))).toHaveLength(2);
  });
});

describe('selectVariant', () => {
  const [group] = getPluginGroups(
    createList([createEntry('Poly', { needsHelper: true }), createEntry('Poly', { format: 'vst3' })]),
  );

  it('prefers a format that needs no helper', () => {
    expect(selectVariant(group, []).format).toBe('vst3');
  });

  it('returns the format that the user chose', () => {
    expect(selectVariant(group, ['lv2:Poly']).format).toBe('lv2');
  });
});
