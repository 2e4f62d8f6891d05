import { distanceBetween } from 'geofire-common';
import { z } from 'zod';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export type Coordinates = z.infer<typeof coordinatesSchema>;

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]) * 1000;
}
