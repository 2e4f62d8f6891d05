import { useState } from 'react';
import { AppNavigator } from './AppNavigator';
import { type AppDependencies, AppProviders } from './AppProviders';
import { CrashBoundary } from './screens/Crash/CrashBoundary';
import { createStore } from './store/createStore';

export function App({ device, backend, settings }: AppDependencies) {
  const [store] = useState(() => createStore({ device, backend }));

  return (
    <AppProviders
      device={device}
      backend={backend}
      settings={settings}
      store={store}
    >
      <CrashBoundary>
        <AppNavigator />
      </CrashBoundary>
    </AppProviders>
  );
}
