export interface Appearance {
  /** Themes the system's dialogs, pickers and bars within the app. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
}
