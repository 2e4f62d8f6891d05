import { DomainError } from '@kapsel/domain/common';
import type { Coordinates } from '@kapsel/domain/geo';
import type { Gazetteer } from './gazetteer.types';

export function assertInPoland(
  gazetteer: Gazetteer,
  coordinates: Coordinates,
): void {
  if (!gazetteer.isInPoland(coordinates)) {
    throw new DomainError('outside_poland', 'coordinates are outside Poland.');
  }
}
