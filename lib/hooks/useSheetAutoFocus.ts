import { type RefObject, useEffect, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';

/** Android shows the keyboard only for a window that has the focus, and reports no event when a modal gets it. */
const ANDROID_FOCUS_DELAY_MS = 300;

/** Returns the props that focus a text input in a sheet, and show the keyboard. */
export function useSheetAutoFocus(): { ref: RefObject<TextInput | null>; autoFocus: boolean } {
  const ref = useRef<TextInput>(null);
  const isFocusDelayed = Platform.OS === 'android';

  useEffect(() => {
    if (isFocusDelayed) {
      const timer = setTimeout(() => ref.current?.focus(), ANDROID_FOCUS_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [isFocusDelayed]);

  return { ref, autoFocus: !isFocusDelayed };
}
