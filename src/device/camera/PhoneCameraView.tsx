import { Suspense, lazy } from 'react';
import { View } from 'react-native';
import type { CameraViewProps } from './camera.types';

// Evaluating react-native-vision-camera enumerates the cameras, so it is
// deferred until the scanner opens.
const BarcodeCamera = lazy(async () => ({
  default: (await import('./BarcodeCamera')).BarcodeCamera,
}));

export function PhoneCameraView(props: CameraViewProps) {
  return (
    <Suspense fallback={<View style={props.style} />}>
      <BarcodeCamera {...props} />
    </Suspense>
  );
}
