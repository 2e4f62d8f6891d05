import type {
  LocationProvider,
  Position,
} from '../../../src/device/location/location.types';
import { DEMO_POSITION } from '../../shared/demoPosition';
import type { PhoneController } from '../phoneController';

function parsePosition(text: string): Position | null {
  const [lat, lng, accuracyMeters = DEMO_POSITION.accuracyMeters] = text
    .split(',')
    .map(Number);
  return lat === undefined || lng === undefined
    ? null
    : { lat, lng, accuracyMeters };
}

export function createPreviewLocation(
  phone: PhoneController,
): LocationProvider {
  return {
    async getCurrentPosition() {
      const { location, position } = phone.getState().settings;
      const fix = location === 'granted' && parsePosition(position);
      if (!fix) {
        throw new Error(`No fix: location=${location}, position=${position}.`);
      }
      return fix;
    },
    watchPosition: onPosition =>
      phone.watchSetting('position', position => {
        const fix = parsePosition(position);
        if (fix) {
          onPosition(fix);
        }
      }),
  };
}
