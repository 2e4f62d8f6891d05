import { DomainError } from '@kapsel/domain/common';
import { getGeohashCells } from '@kapsel/domain/geo';
import { formatCoordinates } from '@kapsel/domain/geocoding';
import type { MachineForm } from '@kapsel/domain/machines';
import type { Gazetteer } from '../geocoding/gazetteer.types';

/** The fields of a machine that follow from its form, and not from reports. */
export function getMachineFields(
  { coordinates, address, ...fields }: MachineForm,
  gazetteer: Gazetteer,
) {
  if (!gazetteer.isInPoland(coordinates)) {
    throw new DomainError(
      'outside_poland',
      `coordinates ${formatCoordinates(coordinates)} are outside Poland.`,
    );
  }
  return {
    ...fields,
    ...coordinates,
    ...getGeohashCells(coordinates),
    address: address ?? gazetteer.getAddressLabel(coordinates),
    voivodeship: gazetteer.getVoivodeship(coordinates),
  };
}
