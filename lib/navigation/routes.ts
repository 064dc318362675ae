import { createNavigationContainerRef } from '@react-navigation/native';

export type RouteParams = {
  Devices: undefined;
  /** `deviceId` is listed first. */
  Plugins: { deviceId: string } | undefined;
  Recordings: undefined;
  Settings: undefined;
  Player: undefined;
  /** The connection check starts at once for `deviceId`. */
  Help: { deviceId: string } | undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RouteParams {}
  }
}

/** Navigates from outside a screen: the tab bar, a toast or a flow. */
export const navigationRef = createNavigationContainerRef<RouteParams>();
