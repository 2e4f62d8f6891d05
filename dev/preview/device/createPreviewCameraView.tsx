import { useEffect } from 'react';
import { View } from 'react-native';
import type { CameraViewProps } from '../../../src/device/camera/camera.types';
import type { PhoneController } from '../phoneController';

const FRAMES_PER_SCAN = 3;

export function createPreviewCameraView(phone: PhoneController) {
  return function PreviewCameraView(props: CameraViewProps) {
    const { isActive, isTorchOn, onBarcodesRead, onUnavailable, style } = props;

    useEffect(
      () =>
        phone.watchSetting('camera', status => {
          if (status === 'unavailable') {
            onUnavailable();
          }
        }),
      [onUnavailable],
    );

    useEffect(() => {
      if (!isActive) {
        return undefined;
      }
      // A real camera decodes a code in several consecutive frames.
      return phone.subscribeToBarcodes(read => {
        for (let frameIndex = 0; frameIndex < FRAMES_PER_SCAN; frameIndex++) {
          onBarcodesRead([read]);
        }
      });
    }, [isActive, onBarcodesRead]);

    return (
      <View style={style}>
        <div className="camera" data-torch={isTorchOn} />
      </View>
    );
  };
}
