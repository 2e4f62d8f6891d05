import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastProvider } from '../../src/components/ToastProvider';
import { DeviceContext } from '../../src/device/DeviceContext';
import { createI18n } from '../../src/libs/i18n';
import { createFakeDevice } from '../fakes/createFakeDevice';

/** Renders a presentational component in English, without a store or server. */
export function renderComponent(element: ReactElement) {
  const device = createFakeDevice();
  const i18n = createI18n('en');

  function Providers({ children }: { children: ReactNode }) {
    return (
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <I18nextProvider i18n={i18n}>
            <ToastProvider>{children}</ToastProvider>
          </I18nextProvider>
        </DeviceContext>
      </SafeAreaProvider>
    );
  }

  return render(element, { wrapper: Providers });
}
