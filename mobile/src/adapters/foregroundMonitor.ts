import { AppState } from 'react-native';

export interface ForegroundMonitor {
  /** Reports the app entering or leaving the foreground. Returns the unsubscribe function. */
  subscribe: (listener: (isForeground: boolean) => void) => () => void;
}

export const appStateMonitor: ForegroundMonitor = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
