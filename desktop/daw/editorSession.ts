import type { OpenRequest } from '@lib/api';
import { ControlClient } from '@lib/network/control/controlClient';
import type { MessageSocket } from '@lib/network/messageSocket';
import { applyPluginMessage, createEditedSession, type EditedSession } from '@lib/player/editedSession';
import { InstanceTable } from '@lib/player/session/instanceTable';
import { ParameterSender } from '@lib/player/session/parameterSender';
import { SessionChannel } from '@lib/player/session/sessionChannel';
import { SessionSettings } from '@lib/player/session/sessionSettings';
import { SessionStore } from '@lib/player/session/sessionStore';
import { SoundEditor } from '@lib/player/session/soundEditor';
import { UnrestoredParts } from '@lib/player/session/unrestoredParts';

/** The schema requires these properties. The server ignores them, because the session is already open. */
const OPEN_REQUEST: OpenRequest = { pluginId: 'current', sampleRate: 48_000 };

/** A view of the session that a DAW plays. Its state becomes `closed` with its socket, and it never reconnects. */
export interface EditorSession extends EditedSession {
  close(): void;
}

/** Takes ownership of the socket of `openEditorSocket`. `sessionId` is any UUID. */
export async function openEditorSession(socket: MessageSocket, sessionId: string): Promise<EditorSession> {
  const store = new SessionStore([]);
  const channel = new SessionChannel(sessionId);
  const table = new InstanceTable(store, []);
  const unrestored = new UnrestoredParts();
  const sender = new ParameterSender((changes) => channel.send('param', { changes }));
  const editor = new SoundEditor(store, channel, table, unrestored, sender);
  const settings = new SessionSettings(store, channel, table);
  const connection = new ControlClient({
    socket,
    link: 'loopback',
    connectAudioSocket: () => Promise.reject(new Error('an editor session has no audio socket')),
  });

  const parts = { store, channel, table, unrestored, editor, settings };
  connection.subscribe((message) => applyPluginMessage(parts, message));
  connection.subscribeToClose(() => store.updateStatus({ state: 'closed' }));
  channel.setConnection(connection);
  const { chain } = await connection.request({ type: 'open', sessionId, body: OPEN_REQUEST });
  table.updateInstances(chain?.instances ?? []);
  store.updateStatus({ state: 'open' });

  return {
    ...createEditedSession(parts),
    close() {
      sender.flush();
      connection.close();
    },
  };
}
