import {
  reverseGeocodeContract,
  searchPlacesContract,
} from '@kapsel/domain/geocoding';
import { api, defineCallableEndpoint } from './api';

const geocodingApi = api.injectEndpoints({
  endpoints: build => ({
    reverseGeocode: build.query(defineCallableEndpoint(reverseGeocodeContract)),
    searchPlaces: build.query(defineCallableEndpoint(searchPlacesContract)),
  }),
});

export const { useReverseGeocodeQuery, useSearchPlacesQuery } = geocodingApi;
