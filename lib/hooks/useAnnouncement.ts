import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes a phone's screen reader speak each new `message`. `aria-live` would reach only Android's. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
