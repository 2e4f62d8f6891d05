import { getGeohashCells } from '@kapsel/domain/geo';
import type { MachineForm } from '@kapsel/domain/machines';
import { assertInPoland } from '../geocoding/assertInPoland';
import type { Gazetteer } from '../geocoding/gazetteer.types';

/** The fields of a machine that follow from its form, and not from reports. */
export function getMachineFields(
  { coordinates, address, ...fields }: MachineForm,
  gazetteer: Gazetteer,
) {
  assertInPoland(gazetteer, coordinates);
  return {
    ...fields,
    ...coordinates,
    ...getGeohashCells(coordinates),
    address: address ?? gazetteer.getAddressLabel(coordinates),
    voivodeship: gazetteer.getVoivodeship(coordinates),
  };
}
