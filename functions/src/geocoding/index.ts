import { toCloudFunction } from '../runtime/toCloudFunction';
import { reverseGeocodeCallable } from './reverseGeocode';
import { searchPlacesCallable } from './searchPlaces';

export const reverseGeocode = toCloudFunction(reverseGeocodeCallable, {
  memory: '512MiB',
});
export const searchPlaces = toCloudFunction(searchPlacesCallable, {
  memory: '512MiB',
});
