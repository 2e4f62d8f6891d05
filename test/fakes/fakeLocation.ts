import { createEmitter } from '../../dev/shared/createEmitter';
import type { Position } from '../../src/device/location/location.types';
import type { Permissions } from '../../src/device/permissions/permissions.types';

/** A `position` of null means that the phone gets no fix. */
export function createFakeLocation(
  initialPosition: Position | null,
  permissions: Permissions,
) {
  const changes = createEmitter<Position>();
  let position = initialPosition;
  return {
    getCurrentPosition: jest.fn(async () => {
      if ((await permissions.check('location')) !== 'granted') {
        throw new Error('The location permission is not granted.');
      }
      if (!position) {
        throw new Error('The location request timed out.');
      }
      return position;
    }),
    watchPosition(onPosition: (position: Position) => void) {
      if (position) {
        onPosition(position);
      }
      return changes.subscribe(onPosition);
    },
    setPosition(value: Position | null) {
      position = value;
      if (position) {
        changes.emit(position);
      }
    },
  };
}
