import { z } from 'zod';
import { createTextSchema, type CallableContract } from '../common';
import { coordinatesSchema } from '../geo';

export const MIN_PLACE_QUERY_LENGTH = 2;
export const MAX_PLACE_QUERY_LENGTH = 100;

export const placeSchema = z.object({
  kind: z.enum(['locality', 'street', 'address']),
  /** "Łódź", "ul. Dobra" or "ul. Dobra 31". */
  name: z.string(),
  /** Tells namesakes apart: "Warszawa, mazowieckie". */
  description: z.string(),
  coordinates: coordinatesSchema,
});

export type Place = z.infer<typeof placeSchema>;

export const placeScopeSchema = z.enum(['all', 'localities']);

export type PlaceScope = z.infer<typeof placeScopeSchema>;

export const reverseGeocodeContract = {
  name: 'reverseGeocode',
  request: z.object({ coordinates: coordinatesSchema }),
  response: z.object({
    addressLabel: z.string(),
    areaLabel: z.string(),
    voivodeship: z.string().nullable(),
  }),
} satisfies CallableContract;

export const searchPlacesContract = {
  name: 'searchPlaces',
  request: z.object({
    query: createTextSchema(MIN_PLACE_QUERY_LENGTH, MAX_PLACE_QUERY_LENGTH),
    near: coordinatesSchema.nullable(),
    scope: placeScopeSchema,
  }),
  response: z.object({ places: z.array(placeSchema) }),
} satisfies CallableContract;
