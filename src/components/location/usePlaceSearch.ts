import type { Coordinates } from '@kapsel/domain/geo';
import {
  MIN_PLACE_QUERY_LENGTH,
  searchLargestCities,
  type Place,
  type PlaceScope,
} from '@kapsel/domain/geocoding';
import { skipToken } from '@reduxjs/toolkit/query';
import { useIsOnline } from '../../libs/hooks/useIsOnline';
import { useSearchPlacesQuery } from '../../store/geocoding.api';
import { useDebouncedValue } from '../../libs/hooks/useDebouncedValue';

const DEBOUNCE_DELAY_MS = 250;

export interface PlaceSearchResult {
  /** The built-in cities until, or unless, the server answers. */
  places: Place[];
  isSearching: boolean;
  error: unknown;
  retry(): void;
}

/** Ranking needs only about a kilometre, and GPS jitter must not repeat a search. */
function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}

export function usePlaceSearch(
  text: string,
  near: Coordinates | null,
  scope: PlaceScope,
): PlaceSearchResult {
  const isOnline = useIsOnline();
  const query = text.trim();
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_DELAY_MS);
  const usesServer = isOnline && query.length >= MIN_PLACE_QUERY_LENGTH;
  const { data, error, isFetching, refetch } = useSearchPlacesQuery(
    usesServer && debouncedQuery.length >= MIN_PLACE_QUERY_LENGTH
      ? { query: debouncedQuery, near: near && roundCoordinates(near), scope }
      : skipToken,
  );
  const isSearching = usesServer && (isFetching || query !== debouncedQuery);
  // `data` keeps the previous answer while the next one loads, so the list is steady.
  const serverPlaces = usesServer && !error ? data?.places : undefined;

  return {
    places: serverPlaces ?? searchLargestCities(query),
    isSearching,
    error: usesServer && !isSearching ? error : undefined,
    retry: refetch,
  };
}
