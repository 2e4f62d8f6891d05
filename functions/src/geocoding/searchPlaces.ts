import { searchPlacesContract } from '@kapsel/domain/geocoding';
import { defineCallable } from '../runtime/defineCallable';

export const searchPlacesCallable = defineCallable(
  searchPlacesContract,
  { access: 'signedIn' },
  async ({ query, near, scope }, context) => {
    const gazetteer = await context.loadGazetteer();
    return { places: gazetteer.searchPlaces(query, near, scope) };
  },
);
