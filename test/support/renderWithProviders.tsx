import type { Language } from '@kapsel/domain/common';
import type { Profile } from '@kapsel/domain/users';
import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { DEMO_SETTINGS } from '../../dev/shared/demoProject';
import { AppProviders } from '../../src/AppProviders';
import { useConnectivityTracking } from '../../src/libs/hooks/useConnectivityTracking';
import { ProfileContext } from '../../src/libs/hooks/useProfile';
import type { ColorScheme } from '../../src/libs/theme';
import type { Backend } from '../../src/services/backend.service';
import { createStore } from '../../src/store/createStore';
import { preferencesChanged } from '../../src/store/preferences.slice';
import { profileReceived } from '../../src/store/session.slice';
import { buildProfile } from '../factories/buildProfile';
import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceOptions,
} from '../fakes/createFakeDevice';

interface ProviderOptions extends FakeDeviceOptions {
  language?: Language;
  colorScheme?: ColorScheme;
  profile?: Profile;
  device?: FakeDevice;
  backend?: Backend;
}

function rejectBackendAccess(): never {
  throw new Error(
    'renderWithProviders has no backend. Use renderApp, mock the service, or pass `backend`.',
  );
}

const MISSING_BACKEND: Backend = {
  get auth() {
    return rejectBackendAccess();
  },
  get firestore() {
    return rejectBackendAccess();
  },
  get functions() {
    return rejectBackendAccess();
  },
};

function ConnectivityTracker() {
  useConnectivityTracking();
  return null;
}

/** The app's contexts on a fake device, with a signed-in profile and no server. */
export function createProviders(options: ProviderOptions = {}) {
  const {
    language = 'en',
    colorScheme = 'light',
    profile = buildProfile({ language }),
    device = createFakeDevice(options),
    backend = MISSING_BACKEND,
  } = options;
  const store = createStore({ device, backend });
  store.dispatch(preferencesChanged({ language, theme: colorScheme }));
  store.dispatch(profileReceived(profile));

  function Providers({ children }: { children: ReactNode }) {
    return (
      <AppProviders
        device={device}
        backend={backend}
        settings={DEMO_SETTINGS}
        store={store}
      >
        <ConnectivityTracker />
        <ProfileContext value={profile}>
          <NavigationContainer>{children}</NavigationContainer>
        </ProfileContext>
      </AppProviders>
    );
  }
  return { wrapper: Providers, device, store, profile };
}

export function renderWithProviders(
  element: ReactElement,
  options: ProviderOptions = {},
) {
  const { wrapper, ...dependencies } = createProviders(options);
  return Object.assign(render(element, { wrapper }), dependencies);
}
