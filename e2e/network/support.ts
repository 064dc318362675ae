import { type AddCleanup, trackDisposable } from '@/dev/harness/commandLine';
import { NamespaceNetwork } from '@/dev/harness/namespaces';

interface NetworkFixture {
  addCleanup: AddCleanup;
  createNetwork(): Promise<NamespaceNetwork>;
}

/** Runs each test's clean-ups after it, in reverse order. */
export function setUpNetworkTests(): NetworkFixture {
  const cleanups: (() => unknown)[] = [];
  const addCleanup: AddCleanup = (cleanup) => cleanups.push(cleanup);
  afterEach(async () => {
    for (const cleanup of cleanups.splice(0).reverse()) {
      await cleanup();
    }
  });
  return { addCleanup, createNetwork: () => trackDisposable(addCleanup, NamespaceNetwork.create()) };
}
