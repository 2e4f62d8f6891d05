import { act } from '@testing-library/react-native';
import { useEffect } from 'react';
import { View } from 'react-native';
import type {
  BarcodeFormat,
  CameraViewProps,
} from '../../src/device/camera/camera.types';

export function createFakeCamera() {
  let mountedProps: CameraViewProps | null = null;

  function CameraView(props: CameraViewProps) {
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    });
    return <View testID="camera-view" style={props.style} />;
  }

  const camera = {
    isActive: () => mountedProps?.isActive ?? false,
    isTorchOn: () => mountedProps?.isTorchOn ?? false,
    /** Decodes a barcode in `frameCount` consecutive frames, while active. */
    scan(value: string, format: BarcodeFormat = 'ean-13', frameCount = 3) {
      for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
        if (mountedProps?.isActive) {
          act(() => mountedProps?.onBarcodesRead([{ value, format }]));
        }
      }
    },
    fail: () => act(() => mountedProps?.onUnavailable()),
  };
  return { CameraView, camera };
}
