import { createContext } from 'react';

import type { PluginEntry } from '@lib/api';

/** Replaces what pressing a plugin's row does. The row is busy until the promise resolves. */
export const PluginChooserContext = createContext<((plugin: PluginEntry) => Promise<void>) | undefined>(undefined);
