import { type PropsWithChildren, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ToastProvider } from './components/ToastProvider';
import type { Device } from './device/device.types';
import { DeviceContext, useDevice } from './device/DeviceContext';
import { usePreferredLanguage } from './libs/hooks/usePreferredLanguage';
import { createI18n } from './libs/i18n';
import { type AppSettings, SettingsContext } from './libs/settings';
import { ThemeProvider } from './libs/theme';
import type { Backend } from './services/backend.service';
import { BackendContext } from './services/BackendContext';
import type { AppStore } from './store/createStore';
import { useAppSelector } from './store/hooks';
import { selectPreferences } from './store/preferences.slice';

export interface AppDependencies {
  device: Device;
  backend: Backend;
  settings: AppSettings;
}

function PreferencesProvider({ children }: PropsWithChildren) {
  const { appearance } = useDevice();
  const { theme } = useAppSelector(selectPreferences);
  const language = usePreferredLanguage();
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    appearance.setColorScheme(theme);
  }, [appearance, theme]);

  useEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider preference={theme}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}

export function AppProviders({
  device,
  backend,
  settings,
  store,
  children,
}: PropsWithChildren<AppDependencies & { store: AppStore }>) {
  return (
    <DeviceContext value={device}>
      <BackendContext value={backend}>
        <SettingsContext value={settings}>
          <StoreProvider store={store}>
            <GestureHandlerRootView style={styles.root}>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <PreferencesProvider>
                    <ToastProvider>{children}</ToastProvider>
                  </PreferencesProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </StoreProvider>
        </SettingsContext>
      </BackendContext>
    </DeviceContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
