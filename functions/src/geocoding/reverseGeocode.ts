import { DomainError } from '@kapsel/domain/common';
import {
  formatCoordinates,
  reverseGeocodeContract,
} from '@kapsel/domain/geocoding';
import { defineCallable } from '../runtime/defineCallable';

export const reverseGeocodeCallable = defineCallable(
  reverseGeocodeContract,
  { access: 'signedIn' },
  async ({ coordinates }, context) => {
    const gazetteer = await context.loadGazetteer();
    if (!gazetteer.isInPoland(coordinates)) {
      throw new DomainError(
        'outside_poland',
        `coordinates ${formatCoordinates(coordinates)} are outside Poland.`,
      );
    }
    return {
      addressLabel: gazetteer.getAddressLabel(coordinates),
      areaLabel: gazetteer.getAreaLabel(coordinates),
      voivodeship: gazetteer.getVoivodeship(coordinates),
    };
  },
);
