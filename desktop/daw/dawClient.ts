import type * as Api from '../api/daw';
import type { ServerClient } from '../server/client';
import { openServerSocket } from '../server/webSocket';
import { type EditorSession, openEditorSession } from './editorSession';

/** The routes of daw.yaml. Each change resolves to the instance after it. */
export class DawClient {
  constructor(private readonly client: ServerClient) {}

  listInstances(): Promise<Api.DawInstance[]> {
    return this.client.sendRequest<Api.ListDawInstancesData, Api.DawInstance[]>('GET', { url: '/daw/v1/instances' });
  }

  choosePlugin(id: string, body: Api.PluginChoice): Promise<Api.DawInstance> {
    return this.sendChange({ url: '/daw/v1/instances/{id}/plugin', path: { id }, body });
  }

  setLinkLatency(id: string, linkLatencyMs: number): Promise<Api.DawInstance> {
    return this.sendChange({ url: '/daw/v1/instances/{id}/latency', path: { id }, body: { linkLatencyMs } });
  }

  assignSlot(id: string, body: Api.SlotAssignment): Promise<Api.DawInstance> {
    return this.sendChange({ url: '/daw/v1/instances/{id}/slot', path: { id }, body });
  }

  configureShare(id: string, body: Api.ShareSettings): Promise<Api.DawInstance> {
    return this.sendChange({ url: '/daw/v1/instances/{id}/share', path: { id }, body });
  }

  async openEditor(id: string): Promise<EditorSession> {
    const route = { url: '/daw/v1/instances/{id}/editor', path: { id } } as const;
    return openEditorSession(await openServerSocket<Api.OpenEditorSocketData>(this.client, route), id);
  }

  private sendChange(
    data: Api.ChoosePluginData | Api.SetLinkLatencyData | Api.AssignSlotData | Api.ConfigureShareData,
  ): Promise<Api.DawInstance> {
    return this.client.sendRequest<typeof data, Api.DawInstance>('PUT', data);
  }
}
