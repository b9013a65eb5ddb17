import { AccessibilityInfo } from 'react-native';
import { Toast } from 'react-native-toast-notifications';
import { problemOf } from './api-error';

/** The toasts just hidden are gone by then. */
const SHOW_AFTER_MS = 100;

let nextToast: ReturnType<typeof setTimeout> | undefined;

function clear(): void {
  Toast.hideAll();
  clearTimeout(nextToast);
}

function show(message: string, type: 'success' | 'danger'): void {
  // The screen answers the tap first.
  setTimeout(() => {
    clear();
    nextToast = setTimeout(() => Toast.show(message, { type }), SHOW_AFTER_MS);
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  clear,
  done: (message: string): void => show(message, 'success'),
  problem: (message: string): void => show(message, 'danger'),
  /** Fits a mutation's `onError`. */
  failure: (error: unknown): void => show(problemOf(error), 'danger'),
};
