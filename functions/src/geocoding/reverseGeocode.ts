import { reverseGeocodeContract } from '@kapsel/domain/geocoding';
import { assertInPoland } from './assertInPoland';
import { defineCallable } from '../runtime/defineCallable';

export const reverseGeocodeCallable = defineCallable(
  reverseGeocodeContract,
  { access: 'signedIn' },
  async ({ coordinates }, context) => {
    const gazetteer = await context.loadGazetteer();
    assertInPoland(gazetteer, coordinates);
    return {
      addressLabel: gazetteer.getAddressLabel(coordinates),
      areaLabel: gazetteer.getAreaLabel(coordinates),
      voivodeship: gazetteer.getVoivodeship(coordinates),
    };
  },
);
