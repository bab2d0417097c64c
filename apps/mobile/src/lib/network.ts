import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo's own probe calls Google; the app asks its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the device gains, loses or changes its network. */
export function watchNetwork(listener: () => void): () => void {
  return NetInfo.addEventListener(listener);
}

export function watchForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
