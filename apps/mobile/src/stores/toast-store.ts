import { getErrorCode } from '@pare/contracts';
import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { getEngine } from './engine-store';

export const useToastStore = create(() => ({ id: 0, message: '', isVisible: false }));

export function showToast(message: string): void {
  useToastStore.setState(({ id }) => ({ id: id + 1, message, isVisible: true }));
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToastStore.setState({ isVisible: false });
}

/** For work that a tap starts: a failure is logged and shown instead of going unhandled. */
export function runAction(action: Promise<unknown>): void {
  action.catch((error: unknown) => {
    const code = getErrorCode(error);
    if (code !== 'cancelled') {
      getEngine().log.recordEvent('action-failed', { code });
      showToast(t(`errors.${code}`));
    }
  });
}
