import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  type CameraDevice,
} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type Barcode,
} from 'react-native-vision-camera-barcode-scanner';
import type {
  BarcodeFormat,
  BarcodeRead,
  CameraViewProps,
} from './camera.types';

const BARCODE_FORMATS: BarcodeFormat[] = ['ean-13', 'ean-8', 'upc-a', 'upc-e'];

function toBarcodeReads(barcodes: Barcode[]): BarcodeRead[] {
  return barcodes.flatMap(barcode => {
    const format = BARCODE_FORMATS.find(name => name === barcode.format);
    const value = barcode.rawValue;
    return format && value ? [{ value, format }] : [];
  });
}

/** The library's `useCameraDevice` cannot distinguish loading from no camera. */
function useBackCamera(onUnavailable: () => void): CameraDevice | undefined {
  const [device, setDevice] = useState<CameraDevice>();
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    getDefaultCameraDevice('back').then(
      backCamera => (backCamera ? setDevice(backCamera) : reportUnavailable()),
      () => reportUnavailable(),
    );
  }, []);

  return device;
}

export function BarcodeCamera({
  isActive,
  isTorchOn,
  onBarcodesRead,
  onUnavailable,
  style,
}: CameraViewProps) {
  const device = useBackCamera(onUnavailable);
  const [isRunning, setIsRunning] = useState(false);
  const hasStarted = useRef(false);

  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const reads = toBarcodeReads(barcodes);
      if (reads.length > 0) {
        onBarcodesRead(reads);
      }
    },
    // A frame that fails to decode is followed by the next one.
    onError: () => undefined,
  });

  if (!device) {
    return <View style={style} />;
  }

  // Setting the torch fails unless the session is running.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={style}
      device={device}
      outputs={[scannerOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onStarted={() => {
        hasStarted.current = true;
        setIsRunning(true);
      }}
      onStopped={() => setIsRunning(false)}
      onError={() => {
        // Later errors, such as a superseded torch request, are recoverable.
        if (!hasStarted.current) {
          onUnavailable();
        }
      }}
    />
  );
}
