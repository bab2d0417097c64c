import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';

const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The server that a fresh install talks to: `extra.serverUrl` of the app's configuration. */
export const defaultServerUrl =
  (Constants.expoConfig?.extra?.serverUrl as string | undefined) ?? '';

export function readSetting(key: string): string | null {
  return SecureStore.getItem(key, options);
}

export async function writeSetting(key: string, value: string | null): Promise<void> {
  if (value === null) await SecureStore.deleteItemAsync(key, options);
  else await SecureStore.setItemAsync(key, value, options);
}

/** Calls back when another tab changes a setting. A phone runs only one copy of the app. */
export const watchSetting: (key: string, listener: () => void) => void = () => undefined;
