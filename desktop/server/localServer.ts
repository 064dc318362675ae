import { createStore, type StoreApi } from 'zustand/vanilla';

import { PeerError } from '@lib/network/peerError';
import { isSameJson } from '@lib/util/equality';
import { decodeUtf8 } from '@lib/util/utf8';

import type { DesktopState, OpenEventSocketData, WindowEvent } from '../api/desktop';
import type { ServerSettings, UpdateSettingsData } from '../api/local';
import type { ServerClient } from './client';
import { openServerSocket } from './webSocket';

/** The server, as its active window sees it. */
export interface LocalServer {
  client: ServerClient;
  windowId: string;
  /** Each property keeps its identity until its value changes. */
  store: StoreApi<DesktopState>;
  /** Lets a waiting window become the active one. */
  close(): void;
}

interface LocalServerListener {
  /** Another window is waiting. Store what is unsaved, then call `close`. */
  onReplaced(): void;
  /** Not called after `close`. */
  onDisconnect(): void;
}

/** Makes this the active window, and resolves with the server's first state. */
export async function connectToServer(client: ServerClient, listener: LocalServerListener): Promise<LocalServer> {
  const windowId = crypto.randomUUID();
  const socket = await openServerSocket<OpenEventSocketData>(client, {
    url: '/desktop/v1/events',
    query: { windowId },
  });
  let store: StoreApi<DesktopState> | undefined;
  let isClosed = false;

  function close(): void {
    isClosed = true;
    socket.close();
  }

  return new Promise((resolve, reject) =>
    socket.setListener({
      onMessage(bytes) {
        const { state } = JSON.parse(decodeUtf8(bytes)) as WindowEvent;
        if (state === undefined) {
          listener.onReplaced();
        } else if (store === undefined) {
          store = createStore(() => state);
          resolve({ client, windowId, store, close });
        } else {
          store.setState((previous) => selectChanges(previous, state));
        }
      },
      onClose() {
        reject(new PeerError('connection_closed', 'the event socket closed before the first state'));
        if (!isClosed) {
          listener.onDisconnect();
        }
      },
    }),
  );
}

export function updateServerSettings({ client }: LocalServer, body: ServerSettings): Promise<void> {
  return client.sendRequest<UpdateSettingsData>('PATCH', { url: '/local/v1/settings', body });
}

function selectChanges(previous: DesktopState, current: DesktopState): Partial<DesktopState> {
  const entries = Object.entries(current) as [keyof DesktopState, unknown][];
  return Object.fromEntries(entries.filter(([name, value]) => !isSameJson(value, previous[name])));
}
