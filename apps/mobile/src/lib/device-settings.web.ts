export const defaultServerUrl = location.origin;

export function readSetting(key: string): string | null {
  return localStorage.getItem(key);
}

export function writeSetting(key: string, value: string | null): Promise<void> {
  if (value === null) localStorage.removeItem(key);
  else localStorage.setItem(key, value);
  return Promise.resolve();
}

export function watchSetting(key: string, listener: () => void): void {
  addEventListener('storage', (event) => {
    if (event.key === key) listener();
  });
}
