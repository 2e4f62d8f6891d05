import { geohashForLocation } from 'geofire-common';
import { z } from 'zod';
import type { Coordinates } from './coordinates';

/** The cells that contain a map document, by geohash precision. */
export const geohashCellsSchema = z.object({
  geohash3: z.string(),
  geohash4: z.string(),
  geohash5: z.string(),
  geohash6: z.string(),
});

export type GeohashCells = z.infer<typeof geohashCellsSchema>;

export function getGeohashCells({ lat, lng }: Coordinates): GeohashCells {
  const geohash = geohashForLocation([lat, lng], 6);
  return {
    geohash3: geohash.slice(0, 3),
    geohash4: geohash.slice(0, 4),
    geohash5: geohash.slice(0, 5),
    geohash6: geohash,
  };
}
