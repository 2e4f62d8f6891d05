import { createContext, useContext } from 'react';

/** Build settings that the screens show. */
export interface AppSettings {
  operatorName: string;
  operatorAddress: string;
  operatorEmail: string;
}

export const SettingsContext = createContext<AppSettings | null>(null);

export function useAppSettings(): AppSettings {
  const settings = useContext(SettingsContext);
  if (!settings) {
    throw new Error('useAppSettings requires a SettingsContext provider.');
  }
  return settings;
}
