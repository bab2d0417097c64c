import type { LocationFlag } from '@after-sales/contract';
import * as Location from 'expo-location';

const FIX_TIMEOUT_MS = 10_000;

export type Position = { lat: number; lng: number } | { locationFlag: LocationFlag };

// Without `maximumAge`, a browser would answer with the previous site's position.
const FRESH_FIX = { accuracy: Location.Accuracy.High, maximumAge: 60_000 };
const UNAVAILABLE: Position = { locationFlag: 'unavailable' };

async function askAndLocate(startClock: () => void): Promise<Position> {
  // A browser's question can be ignored for ever, so there it counts toward the limit.
  if (process.env.EXPO_OS === 'web') startClock();
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return { locationFlag: 'denied' };
  startClock();
  const { coords } = await Location.getCurrentPositionAsync(FRESH_FIX);
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Where the device is, or why that is unknown. It never rejects: a check-in must go through. */
export function currentPosition(): Promise<Position> {
  return new Promise((resolve) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const finish = (position: Position): void => {
      clearTimeout(timer);
      resolve(position);
    };
    askAndLocate(() => (timer ??= setTimeout(finish, FIX_TIMEOUT_MS, UNAVAILABLE))).then(
      finish,
      () => finish(UNAVAILABLE)
    );
  });
}
