import { createTextSchema } from '../common';
import type { Coordinates } from '../geo';

export const MAX_ADDRESS_LABEL_LENGTH = 120;

export const addressLabelSchema = createTextSchema(2, MAX_ADDRESS_LABEL_LENGTH);

export interface LabeledLocation {
  coordinates: Coordinates;
  addressLabel: string;
}

/** The label of a point that matches no street and no locality. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
