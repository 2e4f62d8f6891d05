import { toCloudFunction } from '../runtime/toCloudFunction';
import { reverseGeocode as reverseGeocodeCallable } from './reverseGeocode';
import { searchPlaces as searchPlacesCallable } from './searchPlaces';

export const reverseGeocode = toCloudFunction(reverseGeocodeCallable, {
  memory: '512MiB',
});
export const searchPlaces = toCloudFunction(searchPlacesCallable, {
  memory: '512MiB',
});
