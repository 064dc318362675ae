import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { describeError } from '@lib/text/errors';
import type { Tone } from '@lib/theme/theme';

export interface ToastContent {
  message: string;
  detail?: string;
  tone?: Tone;
  /** A button such as Undo. */
  action?: { label: string; onPress: () => void };
}

const SHORT_DURATION_MS = 3000;
/** For a toast that takes a while to read or offers an action. */
const LONG_DURATION_MS = 6500;

let visibleContent: ToastContent | undefined;

/** Replaces the visible toast, if any. */
export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility([content.message, content.detail].join(' '));
  visibleContent = content;
  restoreToast();
}

/** Shows `message` with the message of `error` as its detail. */
export function showErrorToast(message: string, error: unknown): void {
  showToast({ message, detail: describeError(error), tone: 'danger' });
}

export function hideToast(): void {
  visibleContent = undefined;
  Toast.hide();
}

/** Shows the visible toast in the `ToastHost` that is now topmost. */
export function restoreToast(): void {
  const content = visibleContent;
  if (!content) {
    return;
  }
  const isProblem = content.tone === 'warning' || content.tone === 'danger';
  Toast.show({
    type: 'notice',
    props: content,
    visibilityTime: content.action || isProblem ? LONG_DURATION_MS : SHORT_DURATION_MS,
    onHide: () => {
      if (visibleContent === content) {
        visibleContent = undefined;
      }
    },
  });
}

/** Call it when a host mounts. Returns the clean-up that passes that host's toast on to the host below. */
export function trackToastHost(): () => void {
  const earlierContent = visibleContent;
  return () => {
    if (visibleContent !== earlierContent) {
      restoreToast();
    }
  };
}
