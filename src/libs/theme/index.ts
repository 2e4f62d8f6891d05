export * from './metrics';
export * from './palettes';
export * from './ThemeProvider';
export * from './tones';
export * from './typography';
export * from './useHasLargeText';
export * from './useIsSmallWindow';
