import { Accuracy, getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';

export interface Position {
  lat: number;
  lng: number;
}

const FRESH_MS = 60_000;
/** Under a market's roof a fix may never come, and the library has no time limit of its own. */
const GIVE_UP_MS = 10_000;

async function locate(): Promise<Position> {
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: FRESH_MS })) ??
    (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location = {
  /** Needs the location permission. Null when location is switched off or no fix comes. */
  current(): Promise<Position | null> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), GIVE_UP_MS);
      void locate()
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timer));
    });
  },
};
