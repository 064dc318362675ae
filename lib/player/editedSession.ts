import type { HostMessage } from '@lib/api/types.gen';
import { PeerError } from '@lib/network/peerError';

import type { PlayerSession } from './playerSession';
import type { SessionParts } from './session/sessionParts';

/** The part of a session that shows and changes a plugin's parameters, presets and window. It needs no audio. */
export type EditedSession = Pick<
  PlayerSession,
  | 'getStatus'
  | 'on'
  | 'getParameter'
  | 'subscribeToParameter'
  | 'setParameter'
  | 'parseParameterText'
  | 'loadPreset'
  | 'startWindow'
  | 'stopWindow'
  | 'acknowledgeWindowFrame'
  | 'sendWindowPointer'
  | 'sendWindowKeyboard'
>;

type EditingParts = Pick<SessionParts, 'store' | 'channel' | 'table' | 'unrestored' | 'editor' | 'settings'>;

export function createEditedSession({
  store,
  channel,
  table,
  unrestored,
  editor,
  settings,
}: EditingParts): EditedSession {
  function reportWindowInput(source: 'pointer' | 'keyboard'): void {
    if (settings.windowInstanceId !== undefined) {
      unrestored.discardState(settings.windowInstanceId);
      store.events.emit('windowInput', source);
    }
  }

  return {
    getStatus: () => store.status,
    on: (name, listener) => store.events.on(name, listener),
    getParameter: (address) => table.getParameter(address),
    subscribeToParameter: (address, listener) => table.subscribeToParameter(address, listener),
    setParameter: (address, value) => editor.setParameters([{ ...address, value }]),
    parseParameterText: async ({ instanceId, index }, text) =>
      (await channel.request('param-parse', { instanceId, index, text })).value,
    loadPreset: (instanceId, presetIndex) => editor.loadPreset(instanceId, presetIndex),
    startWindow: (instanceId) => settings.startWindow(instanceId),
    stopWindow: () => settings.stopWindow(),
    acknowledgeWindowFrame: (sequence) => channel.send('window-frame', { sequence }),
    sendWindowPointer(pointer) {
      channel.send('window-pointer', pointer);
      // A mouse that only hovers edits nothing.
      if (pointer.buttonMask !== 0 || pointer.scrollSteps) {
        reportWindowInput('pointer');
      }
    },
    sendWindowKeyboard(input) {
      channel.send('window-keyboard', input);
      reportWindowInput('keyboard');
    },
  };
}

/** Applies what the host reports of its plugins without being asked. */
export function applyPluginMessage(
  { store, table, editor, settings }: EditingParts,
  { type, body }: HostMessage,
): void {
  switch (type) {
    case 'param':
      return editor.handlePluginChanges(body.changes);
    case 'param-display':
      return table.applyDisplays(body.changes);
    case 'instance':
      return table.updateInstances([body]);
    case 'window-frame':
      return store.events.emit('windowFrame', body);
    case 'error':
      return settings.reportRefusal(PeerError.fromBody(body));
  }
}
