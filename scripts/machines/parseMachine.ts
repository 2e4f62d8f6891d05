import type { Coordinates } from '@kapsel/domain/geo';
import { foldText } from '@kapsel/domain/geocoding';
import {
  MACHINE_ADDRESS_MAX_LENGTH,
  MACHINE_NAME_MAX_LENGTH,
  machineFormSchema,
  type MachineKind,
  OPENING_NOTES_MAX_LENGTH,
  UNVERIFIED_STATUS,
  type Machine,
} from '@kapsel/domain/machines';
import type { Gazetteer } from '../../functions/src/geocoding/gazetteer.types';
import { getMachineFields } from '../../functions/src/machines/getMachineFields';
import {
  type Fields,
  findBySpelling,
  getField,
  getRequiredField,
  parseDecimal,
  RowError,
} from '../shared/sourceRow';
import { classifyFeature } from './classifyFeature';
import { COLUMNS } from './columns';
import { formatOpeningHours } from './formatOpeningHours';
import { getImportId } from './getImportId';

export type ImportedMachine = Omit<Machine, 'createdAt'>;

/** OpenStreetMap rarely names the machine itself. */
const UNNAMED_MACHINE_NAME = 'Butelkomat';
const KIND_SPELLINGS: Record<MachineKind, string[]> = {
  rvm: [
    'rvm',
    'a',
    'automat',
    'automatic',
    'automatyczna',
    'automatyczny',
    'machine',
    'butelkomat',
    'kaucjomat',
    'recyklomat',
  ],
  manual: [
    'manual',
    'r',
    'reczna',
    'reczny',
    'recznie',
    'manualna',
    'manualny',
    'counter',
    'kasa',
  ],
};
const MAX_LENGTHS: Record<string, number> = {
  name: MACHINE_NAME_MAX_LENGTH,
  address: MACHINE_ADDRESS_MAX_LENGTH,
  openingNotes: OPENING_NOTES_MAX_LENGTH,
};

function parseDegrees(fields: Fields, column: 'lat' | 'lng'): number {
  const text = getRequiredField(fields, COLUMNS[column], column);
  const degrees = parseDecimal(text.replace(/ ?°? ?[NE]?$/, ''));
  if (!(Math.abs(degrees) <= 90)) {
    throw new RowError(
      `${column} "${text}" is not in decimal degrees within Poland, such as 52.2297.`,
    );
  }
  return degrees;
}

function parseCoordinates(fields: Fields, gazetteer: Gazetteer): Coordinates {
  const lat = parseDegrees(fields, 'lat');
  const lng = parseDegrees(fields, 'lng');
  if (gazetteer.isInPoland({ lat, lng })) {
    return { lat, lng };
  }
  const problem = gazetteer.isInPoland({ lat: lng, lng: lat })
    ? 'swapped'
    : 'outside Poland';
  throw new RowError(`lat ${lat} and lng ${lng} are ${problem}.`);
}

function parseKind(text: string): MachineKind {
  const kind = findBySpelling(KIND_SPELLINGS, text);
  if (!kind) {
    throw new RowError(`kind "${text}" is not rvm or manual.`);
  }
  return kind;
}

/** Returns null where the row names no street, so that the gazetteer supplies one. */
function getAddress(
  fields: Fields,
  nearestLocality: string | null,
): string | null {
  const address =
    getField(fields, COLUMNS.address) ||
    `${getField(fields, COLUMNS.street)} ${getField(fields, COLUMNS.houseNumber)}`.trim();
  if (!/\p{L}{2}/u.test(address)) {
    return null;
  }
  const locality = getField(fields, COLUMNS.locality) || nearestLocality;
  // "Wrocławska 9" does not name Wrocław, so the locality must be a whole word.
  const hasLocality =
    /,|\d\d-\d{3}/.test(address) ||
    ` ${foldText(address)} `.includes(` ${foldText(locality ?? '')} `);
  return locality && !hasLocality ? `${address}, ${locality}` : address;
}

export function parseMachine(
  fields: Fields,
  gazetteer: Gazetteer,
  defaultKind: MachineKind,
): ImportedMachine {
  const isTaggedMachine = classifyFeature(fields) === 'machine';
  const coordinates = parseCoordinates(fields, gazetteer);
  const kindText = isTaggedMachine ? 'rvm' : getField(fields, COLUMNS.kind);
  const result = machineFormSchema.safeParse({
    name: isTaggedMachine
      ? getField(fields, COLUMNS.name) || UNNAMED_MACHINE_NAME
      : getRequiredField(fields, COLUMNS.name, 'name'),
    coordinates,
    address: getAddress(fields, gazetteer.getLocality(coordinates)),
    kind: kindText ? parseKind(kindText) : defaultKind,
    openingNotes:
      getField(fields, COLUMNS.openingNotes) ||
      formatOpeningHours(getField(fields, COLUMNS.osmOpeningHours)),
    acceptedClasses: null,
  });
  if (!result.success) {
    const causes = result.error.issues.map(({ path, message }) => {
      const column = String(path[0]);
      return message === 'too_long'
        ? `${column} is longer than ${MAX_LENGTHS[column]} characters.`
        : `${column} is not valid: ${message.replaceAll('_', ' ')}.`;
    });
    throw new RowError(causes.join(' '));
  }
  const machineFields = getMachineFields(result.data, gazetteer);
  return {
    id: getImportId(machineFields),
    ...machineFields,
    ...UNVERIFIED_STATUS,
  };
}
