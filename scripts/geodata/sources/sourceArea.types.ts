import type { Coordinates } from '@kapsel/domain/geo';
import type { Area } from '../../../functions/src/geocoding/data/gazetteerData.types';

export interface SourceArea {
  area: Area;
  coordinates: Coordinates;
  /** The TERYT code of the gmina. */
  gminaCode: string | null;
  /** A part of a village only extends the village; it is never named. */
  isVillagePart: boolean;
}
