import { sleep } from '@lib/util/sleep';

import { BUILTIN_PROVIDER } from './builtinProvider';

it('lets other tasks run while it loads the synth for the first time', async () => {
  const [synth] = BUILTIN_PROVIDER.getCatalog().plugins;
  const loading = BUILTIN_PROVIDER.loadPlugin(synth).then(() => 'load');
  expect(await Promise.race([loading, sleep(0).then(() => 'other task')])).toBe('other task');
  await loading;
});
