import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { Lifecycle } from './lifecycle';

export function createDeviceLifecycle(): Lifecycle {
  const activity = createStore<boolean>(() => AppState.currentState === 'active');
  AppState.addEventListener('change', (status) => activity.setState(status === 'active'));
  // Android reports the notification shade and system dialogs only as a loss of focus.
  if (Platform.OS === 'android') {
    AppState.addEventListener('blur', () => activity.setState(false));
    AppState.addEventListener('focus', () => activity.setState(true));
  }
  return {
    isActive: activity.getState,
    addListener: (listener) => activity.subscribe((isActive) => listener(isActive)),
  };
}
