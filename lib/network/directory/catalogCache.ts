import type { PluginList } from '@lib/api';

/** A host's plugin list, fetched again whenever the host reports another revision. */
export class CatalogCache {
  pluginList: PluginList | undefined;
  /** The revision that the host last reported. */
  reportedRevision: string | undefined;
  private isFetching = false;

  constructor(
    private readonly fetchPluginList: () => Promise<PluginList>,
    private readonly onChange: () => void,
  ) {}

  /** After a failed fetch the list stays stale, so the next call retries. */
  async refreshIfStale(): Promise<void> {
    const requestedRevision = this.reportedRevision;
    if (this.isFetching || requestedRevision === this.pluginList?.revision) {
      return;
    }
    this.isFetching = true;
    const pluginList = await this.fetchPluginList().catch(() => undefined);
    this.isFetching = false;
    if (pluginList) {
      this.pluginList = pluginList;
      // The list may be newer than the report that caused the fetch.
      if (this.reportedRevision === requestedRevision) {
        this.reportedRevision = pluginList.revision;
      }
      this.onChange();
      await this.refreshIfStale();
    }
  }
}
