import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { Coordinates } from '@/domain/weather/place';
import { logFailure } from '@/services/failureLog';

/** Indoors a fix may never come, and the library has no timeout. */
const PATIENCE_MS = 15_000;

export type LocationFailure = 'denied' | 'failed';

export async function findRoughLocation(): Promise<Coordinates | LocationFailure> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const position = await Promise.race([
      // The system's dialog would ask to share location with Google.
      getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false }),
      new Promise<undefined>((resolve) => setTimeout(resolve, PATIENCE_MS)),
    ]);
    return position ? { lat: position.coords.latitude, lon: position.coords.longitude } : 'failed';
  } catch (error) {
    logFailure('finding the location', error);
    return 'failed';
  }
}
