import { randomUUID } from 'node:crypto';
import { getGeohashCells } from '@kapsel/domain/geo';
import {
  type Machine,
  type MachineForm,
  UNVERIFIED_STATUS,
} from '@kapsel/domain/machines';

const DEFAULT_COORDINATES = { lat: 52.2372, lng: 21.0275 };

export function buildMachineForm(
  fields: Partial<MachineForm> = {},
): MachineForm {
  return {
    name: 'Market Tamka',
    coordinates: DEFAULT_COORDINATES,
    address: 'ul. Tamka 9, Warszawa',
    kind: 'rvm',
    openingNotes: '',
    acceptedClasses: null,
    ...fields,
  };
}

export function buildMachine(fields: Partial<Machine> = {}): Machine {
  const { lat, lng } = { ...DEFAULT_COORDINATES, ...fields };
  return {
    id: randomUUID(),
    name: 'Market Tamka',
    lat,
    lng,
    ...getGeohashCells({ lat, lng }),
    address: 'ul. Tamka 9, Warszawa',
    voivodeship: 'mazowieckie',
    kind: 'rvm',
    openingNotes: '',
    acceptedClasses: null,
    ...UNVERIFIED_STATUS,
    createdAt: Date.now(),
    ...fields,
  };
}
