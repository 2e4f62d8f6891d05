import Geolocation, {
  type GeoPosition,
} from 'react-native-geolocation-service';
import type { LocationProvider, Position } from './location.types';

const FIX_TIMEOUT_MS = 15_000;
const MAX_FIX_AGE_MS = 10_000;
const WATCH_DISTANCE_METERS = 10;

function toPosition({ coords }: GeoPosition): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
  };
}

export const phoneLocation: LocationProvider = {
  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        position => resolve(toPosition(position)),
        ({ code, message }) =>
          reject(
            new Error(
              `getCurrentPosition failed with code ${code}: ${message}`,
            ),
          ),
        {
          enableHighAccuracy: true,
          timeout: FIX_TIMEOUT_MS,
          maximumAge: MAX_FIX_AGE_MS,
        },
      );
    }),

  watchPosition(onPosition) {
    const watchId = Geolocation.watchPosition(
      position => onPosition(toPosition(position)),
      undefined,
      {
        enableHighAccuracy: true,
        distanceFilter: WATCH_DISTANCE_METERS,
        // Only an explicit request for the position prompts to enable location.
        showLocationDialog: false,
      },
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
