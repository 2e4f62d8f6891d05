import type { Cell } from './data/gazetteerData.types';
import type { NearbyPoint, StreetEvidence } from './streetEvidence';

const MAX_VACANCY_DISTANCE_METERS = 50;
const PAIRED_HOUSE_COUNT = 6;
const GAP_HOUSE_COUNT = 8;
const GAP_SMOOTHING_METERS = 10;
const SUFFIX_SEQUENCE = ['', ...'abcdefghijklmnopqrstuvwxyz'];
/** Numbers rise by two along one side of a street. */
export const NUMBER_STEP = 2;

export interface NumberedHouse extends NearbyPoint {
  number: number;
  /** "a" for 12A, "/14" for 12/14, and empty for 12. */
  suffix: string;
}

/** Nearest first, with one point for an address that several sources have. */
export function listNumberedHouses(
  cell: Cell,
  street: StreetEvidence,
): NumberedHouse[] {
  const houses: NumberedHouse[] = [];
  const addresses = [...street.addresses].sort(
    (first, second) => first.distance - second.distance,
  );
  for (const { index, x, y, distance } of addresses) {
    const text = cell.texts[cell.houseNumberIds[index]!]!;
    const number = parseInt(text, 10) || 0;
    const suffix = text.slice(String(number).length).toLowerCase();
    if (!hasAddress(houses, number, suffix)) {
      houses.push({ index, x, y, distance, number, suffix });
    }
  }
  return houses;
}

export function isVacant(
  number: number,
  houses: readonly NumberedHouse[],
): boolean {
  return number > 0 && !houses.some(house => house.number === number);
}

function hasAddress(
  houses: readonly NumberedHouse[],
  number: number,
  suffix: string,
): boolean {
  return houses.some(
    house => house.number === number && house.suffix === suffix,
  );
}

/** How far away a missing number would stand: 14, between 12 and 16 or after 10 and 12. */
export function getVacancyDistance(houses: readonly NumberedHouse[]): number {
  const nearest = houses.slice(0, PAIRED_HOUSE_COUNT);
  let vacancyDistance = MAX_VACANCY_DISTANCE_METERS;
  for (const house of nearest) {
    for (const step of [-NUMBER_STEP, NUMBER_STEP]) {
      if (!isVacant(house.number + step, houses)) {
        continue;
      }
      for (const other of nearest) {
        const difference = other.number - house.number;
        if (difference !== 0 && difference % NUMBER_STEP === 0) {
          const x = house.x + ((other.x - house.x) * step) / difference;
          const y = house.y + ((other.y - house.y) * step) / difference;
          vacancyDistance = Math.min(vacancyDistance, Math.sqrt(x * x + y * y));
        }
      }
    }
  }
  return vacancyDistance;
}

/** High when close houses imply addresses that the data lacks, as 12a implies 12 and 12b. */
export function getGapDensity(houses: readonly NumberedHouse[]): number {
  let density = 0;
  for (const { number, suffix, distance } of houses.slice(0, GAP_HOUSE_COUNT)) {
    const hasSuffix = suffix !== '';
    const lacksPlainNumber = hasSuffix && !hasAddress(houses, number, '');
    const gapCount =
      Number(isVacant(number - NUMBER_STEP, houses)) +
      Number(isVacant(number + NUMBER_STEP, houses)) +
      Number(hasSuffix) +
      2 * Number(lacksPlainNumber);
    density += gapCount / (distance + GAP_SMOOTHING_METERS) ** 2;
  }
  return density;
}

/** High when a close house follows a letter that the data lacks, as 12c follows 12b. */
export function getLetterGapDensity(houses: readonly NumberedHouse[]): number {
  let density = 0;
  for (const { number, suffix, distance } of houses.slice(0, GAP_HOUSE_COUNT)) {
    const previousSuffix = SUFFIX_SEQUENCE[SUFFIX_SEQUENCE.indexOf(suffix) - 1];
    if (
      previousSuffix !== undefined &&
      !hasAddress(houses, number, previousSuffix)
    ) {
      density += 1 / (distance + GAP_SMOOTHING_METERS) ** 3;
    }
  }
  return density;
}
