import { create, useStore } from 'zustand';

import { isPeerError } from '@lib/network/peerError';
import { useRecorderStore } from '@lib/stores/recorder';
import { closeSession } from '@lib/stores/session';
import { ignoreError } from '@lib/util/errors';
import { TaskQueue } from '@lib/util/taskQueue';

import { ServerStorage } from './adapters/serverStorage';
import type { DesktopState } from './api/desktop';
import type { ShutDownServerData } from './api/local';
import { ServerClient } from './server/client';
import { connectToServer, type LocalServer } from './server/localServer';

/** Why the window does not show the app. */
export type InactiveReason = 'connecting' | 'replaced' | 'quit' | 'disconnected' | 'forbidden' | 'storage_unavailable';

interface WindowConnection {
  server: LocalServer;
  storage: ServerStorage;
}

interface WindowState {
  inactiveReason: InactiveReason | undefined;
  /** The latest connection. It stays here after it has closed, for the components that are unmounting. */
  connection?: WindowConnection;
}

/** Unlike a cookie, sessionStorage is separate for each port, so no other local server receives the secret. */
const SECRET_KEY = 'secret';

export const useWindowStore = create<WindowState>(() => ({ inactiveReason: 'connecting' }));

/** Keeps the end of a connection from overtaking its start. */
const transitionQueue = new TaskQueue();

export function getLocalServer(): LocalServer {
  const { connection } = useWindowStore.getState();
  if (connection === undefined) {
    throw new Error('getLocalServer() was called before the window connected');
  }
  return connection.server;
}

export function useServerState<Selection>(select: (state: DesktopState) => Selection): Selection {
  return useStore(getLocalServer().store, select);
}

export function startWindow(): void {
  // An address with a new ticket, pasted into this tab, differs only in its fragment.
  addEventListener('hashchange', () => location.reload());
  addEventListener('beforeunload', (event) => {
    const { inactiveReason, connection } = useWindowStore.getState();
    if (!inactiveReason && (useRecorderStore.getState().state !== 'idle' || connection?.storage.hasUnsavedChanges)) {
      event.preventDefault();
    }
  });
  void activateWindow();
}

/** Makes this the active window. Another one stores its sound and its recording first. */
export function activateWindow(): Promise<void> {
  useWindowStore.setState({ inactiveReason: 'connecting' });
  return transitionQueue.runTask(async () => {
    let server: LocalServer | undefined;
    try {
      server = await connectToServer(await authenticateClient(), {
        onReplaced: () => void deactivateWindow('replaced', () => saveWork().catch(ignoreError)),
        onDisconnect: () => void deactivateWindow('disconnected'),
      });
      const storage = await ServerStorage.load(server);
      useWindowStore.setState({ inactiveReason: undefined, connection: { server, storage } });
    } catch (error) {
      server?.close();
      const reasons = ['forbidden', 'storage_unavailable'] as const;
      useWindowStore.setState({ inactiveReason: reasons.find((code) => isPeerError(error, code)) ?? 'disconnected' });
    }
  });
}

/** Stores what is unsaved, unless the database is down, and ends the server. */
export function quitServer(): Promise<void> {
  return deactivateWindow('quit', async () => {
    await saveWork().catch(ignoreError);
    await getLocalServer().client.sendRequest<ShutDownServerData>('POST', { url: '/local/v1/shutdown' });
  });
}

function deactivateWindow(reason: InactiveReason, finishWork?: () => Promise<void>): Promise<void> {
  return transitionQueue.runTask(async () => {
    const { inactiveReason, connection } = useWindowStore.getState();
    if (inactiveReason === undefined) {
      await finishWork?.();
      connection?.storage.close();
      connection?.server.close();
      useWindowStore.setState({ inactiveReason: reason });
    }
  });
}

async function saveWork(): Promise<void> {
  await useRecorderStore.getState().recorder?.stop();
  await closeSession();
  await useWindowStore.getState().connection?.storage.saveChanges();
}

async function authenticateClient(): Promise<ServerClient> {
  const storedSecret = sessionStorage.getItem(SECRET_KEY);
  if (storedSecret !== null && location.hash === '') {
    return new ServerClient(location.origin, storedSecret);
  }
  const client = await ServerClient.redeemTicket(location.href);
  sessionStorage.setItem(SECRET_KEY, client.secret);
  history.replaceState(null, '', location.pathname + location.search);
  return client;
}
