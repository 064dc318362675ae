import { createContext, use, type ComponentType, type ReactNode } from 'react';

/** What an entry point adds to the screens. */
export interface AppExtensions {
  devicesSections?: ComponentType[];
  /** After the settings for playing. */
  playerSettingsSections?: ComponentType[];
  /** Before the paired devices. */
  hostSettingsSections?: ComponentType[];
  /** Beside the title of Settings. */
  settingsActions?: ComponentType[];
  /** Routes without a tab, by name. */
  extraScreens?: Record<string, ComponentType>;
}

export const ExtensionsContext = createContext<AppExtensions | undefined>(undefined);

export function ExtensionSlot({ name }: { name: Exclude<keyof AppExtensions, 'extraScreens'> }): ReactNode {
  return use(ExtensionsContext)?.[name]?.map((Component, index) => <Component key={index} />);
}
