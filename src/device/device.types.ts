import type { ComponentType } from 'react';
import type { Appearance } from './appearance/appearance.types';
import type { BackgroundTasks } from './backgroundTasks/backgroundTasks.types';
import type { CameraViewProps } from './camera/camera.types';
import type { Clipboard } from './clipboard/clipboard.types';
import type { CrashReporter } from './crashReporter/crashReporter.types';
import type { DateTimePickerProps } from './dateTimePicker/dateTimePicker.types';
import type { Haptics } from './haptics/haptics.types';
import type { IconViewProps } from './icons/icons.types';
import type { ImageViewProps } from './imageView/imageView.types';
import type { Links } from './links/links.types';
import type { LocalNotifications } from './localNotifications/localNotifications.types';
import type { Locale } from './locale/locale.types';
import type { LocationProvider } from './location/location.types';
import type { MapViewProps } from './map/map.types';
import type { Network } from './network/network.types';
import type { Permissions } from './permissions/permissions.types';
import type { PhotoPicker } from './photoPicker/photoPicker.types';
import type { Sharing } from './sharing/sharing.types';
import type { SplashScreen } from './splashScreen/splashScreen.types';
import type { KeyValueStorage, SecureStorage } from './storage/storage.types';
import type { TileStore } from './tileStore/tileStore.types';

/** Every native capability that the app uses. The entry point supplies it. */
export interface Device {
  CameraView: ComponentType<CameraViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  IconView: ComponentType<IconViewProps>;
  ImageView: ComponentType<ImageViewProps>;
  MapView: ComponentType<MapViewProps>;
  appearance: Appearance;
  backgroundTasks: BackgroundTasks;
  clipboard: Clipboard;
  crashReporter: CrashReporter;
  haptics: Haptics;
  links: Links;
  locale: Locale;
  localNotifications: LocalNotifications;
  location: LocationProvider;
  network: Network;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  secureStorage: SecureStorage;
  sharing: Sharing;
  splashScreen: SplashScreen;
  storage: KeyValueStorage;
  tileStore: TileStore;
}
