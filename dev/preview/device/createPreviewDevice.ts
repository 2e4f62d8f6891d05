import type { Device } from '../../../src/device/device.types';
import type { Links } from '../../../src/device/links/links.types';
import type { Permissions } from '../../../src/device/permissions/permissions.types';
import { PreviewMapView } from '../map/PreviewMapView';
import { createPreviewTileStore } from '../map/previewTileStore';
import type { PhoneController } from '../phoneController';
import { createPreviewCameraView } from './createPreviewCameraView';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewIconView } from './PreviewIconView';
import { PreviewImageView } from './PreviewImageView';
import { createPreviewLocation } from './previewLocation';
import { createPreviewNotifications } from './previewNotifications';
import { previewPhotoPicker } from './previewPhotoPicker';
import { createPreviewStorage } from './previewStorage';

function createPreviewPermissions(phone: PhoneController): Permissions {
  return {
    check: async kind => phone.getState().settings[kind],
    async request(kind) {
      if (phone.getState().settings[kind] === 'requestable') {
        phone.updateSettings({ [kind]: 'granted' });
      }
      return phone.getState().settings[kind];
    },
    openSettings: async () =>
      phone.recordActivity({
        kind: 'settings',
        title: 'Opened Settings',
        content: 'Change a permission in this panel.',
      }),
  };
}

function createPreviewLinks(phone: PhoneController): Links {
  async function recordLink(title: string, content: string) {
    phone.recordActivity({ kind: 'link', title, content });
    return true;
  }
  return {
    async openUrl(url) {
      const isMailAppMissing = phone.getState().settings.mailApp === 'missing';
      return url.startsWith('mailto:') && isMailAppMissing
        ? false
        : recordLink('Opened link', url);
    },
    openDirections: ({ lat, lng }) =>
      recordLink('Opened directions', `${lat},${lng}`),
    getInitialUrl: async () => phone.getState().settings.link ?? null,
    subscribe: phone.subscribeToLinks,
  };
}

export function createPreviewDevice(phone: PhoneController): Device {
  const { recordActivity } = phone;
  return {
    CameraView: createPreviewCameraView(phone),
    DateTimePicker: PreviewDateTimePicker,
    IconView: PreviewIconView,
    ImageView: PreviewImageView,
    MapView: PreviewMapView,
    appearance: { setColorScheme() {} },
    backgroundTasks: { register: async () => {} },
    clipboard: {
      copyText: content =>
        recordActivity({ kind: 'clipboard', title: 'Copied', content }),
    },
    crashReporter: {
      reportError(error) {
        console.error(error);
        recordActivity({
          kind: 'error',
          title: 'Reported error',
          content: String(error),
        });
      },
    },
    haptics: { trigger() {} },
    links: createPreviewLinks(phone),
    locale: {
      getPreferredLanguageCodes: () => [phone.getState().settings.language],
    },
    localNotifications: createPreviewNotifications(phone),
    location: createPreviewLocation(phone),
    network: {
      subscribe: onChange =>
        phone.watchSetting('network', mode => onChange(mode !== 'offline')),
      refresh: async () => {},
    },
    permissions: createPreviewPermissions(phone),
    photoPicker: previewPhotoPicker,
    secureStorage: createPreviewStorage('keychain'),
    sharing: {
      shareFile: async ({ name, content }) =>
        recordActivity({ kind: 'file', title: name, content }),
      shareText: async content =>
        recordActivity({ kind: 'text', title: 'Shared text', content }),
      // The preview writes no file.
      deleteSharedFiles: async () => {},
    },
    splashScreen: {
      hide: async () => document.getElementById('splash')?.remove(),
    },
    storage: createPreviewStorage('storage'),
    tileStore: createPreviewTileStore(phone),
  };
}
