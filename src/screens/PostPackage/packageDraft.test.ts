import { formatCoordinates } from '@kapsel/domain/geocoding';
import {
  buildPackageDetails,
  buildPackageListing,
} from '../../../test/factories/buildPackage';
import { createEditDraft, packageDraftSchema } from './packageDraft';

const POINT = { lat: 52.2394, lng: 21.0259 };

test.each([
  ['ul. Dobra 31, Warszawa', 'ul. Dobra 31, Warszawa'],
  [formatCoordinates(POINT), null],
])('the label %s is submitted as %s', (addressLabel, expectedLabel) => {
  const draft = createEditDraft({
    listing: buildPackageListing(),
    details: buildPackageDetails({ ...POINT, addressLabel }),
  });

  expect(packageDraftSchema.parse(draft).form.addressLabel).toBe(expectedLabel);
});
