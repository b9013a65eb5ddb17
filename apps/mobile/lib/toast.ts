import { AccessibilityInfo } from 'react-native';
import { Toast } from 'react-native-toast-notifications';
import { problemOf } from './api-error';

function show(message: string, type: 'success' | 'danger'): void {
  Toast.hideAll();
  // Shown in the same frame, the new toast would bring the hidden ones back.
  requestAnimationFrame(() => Toast.show(message, { type }));
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  done: (message: string): void => show(message, 'success'),
  problem: (message: string): void => show(message, 'danger'),
  /** Fits a mutation's `onError`. */
  failure: (error: unknown): void => show(problemOf(error), 'danger'),
};
