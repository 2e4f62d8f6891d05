import type { Coordinates } from '@kapsel/domain/geo';
import type { Place, PlaceScope } from '@kapsel/domain/geocoding';

export interface Gazetteer {
  isInPoland(coordinates: Coordinates): boolean;
  /** "ul. Dobra 31, Warszawa"; else the locality; else the coordinates. */
  getAddressLabel(coordinates: Coordinates): string;
  /** A neighbourhood or locality such as "Powiśle", never a street. */
  getAreaLabel(coordinates: Coordinates): string;
  /** The town or village, or null outside Poland. */
  getLocality(coordinates: Coordinates): string | null;
  /** The lower-case Polish name, or null outside Poland. */
  getVoivodeship(coordinates: Coordinates): string | null;
  /** Best match first: by text, then by population and distance to `near`. */
  searchPlaces(
    query: string,
    near: Coordinates | null,
    scope?: PlaceScope,
  ): Place[];
}

export interface Address {
  /** Null where houses are numbered within a village that has no streets. */
  street: string | null;
  houseNumber: string | null;
  locality: string;
}
