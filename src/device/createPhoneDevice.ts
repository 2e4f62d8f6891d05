import { phoneAppearance } from './appearance/phoneAppearance';
import { phoneBackgroundTasks } from './backgroundTasks/phoneBackgroundTasks';
import { PhoneCameraView } from './camera/PhoneCameraView';
import { phoneClipboard } from './clipboard/phoneClipboard';
import type { CrashReportSettings } from './crashReporter/crashReporter.types';
import { createPhoneCrashReporter } from './crashReporter/phoneCrashReporter';
import { PhoneDateTimePicker } from './dateTimePicker/PhoneDateTimePicker';
import type { Device } from './device.types';
import { phoneHaptics } from './haptics/phoneHaptics';
import { PhoneIconView } from './icons/PhoneIconView';
import { PhoneImageView } from './imageView/PhoneImageView';
import { phoneLinks } from './links/phoneLinks';
import { phoneLocale } from './locale/phoneLocale';
import { createPhoneLocalNotifications } from './localNotifications/phoneLocalNotifications';
import { phoneLocation } from './location/phoneLocation';
import { PhoneMapView } from './map/PhoneMapView';
import { createPhoneNetwork } from './network/phoneNetwork';
import { createPhonePermissions } from './permissions/phonePermissions';
import { phonePhotoPicker } from './photoPicker/phonePhotoPicker';
import { phoneSharing } from './sharing/phoneSharing';
import { phoneSplashScreen } from './splashScreen/phoneSplashScreen';
import { phoneSecureStorage } from './storage/phoneSecureStorage';
import { phoneStorage } from './storage/phoneStorage';
import { phoneTileStore } from './tileStore/phoneTileStore';

/** Call it once, from the entry: it starts Sentry and registers native listeners. */
export function createPhoneDevice(
  crashReportSettings: CrashReportSettings | null,
): Device {
  const network = createPhoneNetwork();
  const crashReporter = createPhoneCrashReporter(crashReportSettings, network);

  return {
    CameraView: PhoneCameraView,
    DateTimePicker: PhoneDateTimePicker,
    IconView: PhoneIconView,
    ImageView: PhoneImageView,
    MapView: PhoneMapView,
    appearance: phoneAppearance,
    backgroundTasks: phoneBackgroundTasks,
    clipboard: phoneClipboard,
    crashReporter,
    haptics: phoneHaptics,
    links: phoneLinks,
    locale: phoneLocale,
    localNotifications: createPhoneLocalNotifications(),
    location: phoneLocation,
    network,
    permissions: createPhonePermissions(),
    photoPicker: phonePhotoPicker,
    secureStorage: phoneSecureStorage,
    sharing: phoneSharing,
    splashScreen: phoneSplashScreen,
    storage: phoneStorage,
    tileStore: phoneTileStore,
  };
}
