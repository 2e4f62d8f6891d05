import type { StyleProp, ViewStyle } from 'react-native';

export type BarcodeFormat = 'ean-13' | 'ean-8' | 'upc-a' | 'upc-e';

export interface BarcodeRead {
  value: string;
  format: BarcodeFormat;
}

export interface CameraViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame in which at least one barcode is decoded. */
  onBarcodesRead(reads: BarcodeRead[]): void;
  /** Called when the phone has no back camera or the camera fails to start. */
  onUnavailable(): void;
  style?: StyleProp<ViewStyle>;
}
