const light = {
  background: '#FFFFFF',
  card: '#F5F5F5',
  text: '#2A2A2A',
  textMuted: '#6B6B70',
  border: '#EEEEEE',
  borderStrong: '#DDDDDD',
  primary: '#2A2A2A',
  onPrimary: '#FFFFFF',
  /** For graphics only. Text uses `accentText`, which has enough contrast. */
  accent: '#E4760F',
  action: '#FF9500',
  onAction: '#2A2A2A',
  accentText: '#A85200',
  accentTint: '#FFE9D4',
  success: '#1B7340',
  successTint: '#E3F4E9',
  warning: '#8A5A00',
  warningTint: '#FFF3D6',
  error: '#C0301F',
  errorTint: '#FDE7E4',
  info: '#1A5C9E',
  infoTint: '#E2EEFB',
  /** Separates a floating control from a dark map, where a shadow does not. */
  floatingOutline: '#00000000',
  backdrop: '#00000073',
  switchThumb: '#FFFFFF',
  userLocation: '#1A73E8',
  /** Fills a circle on the map. */
  mapArea: '#E4760F2E',
  mapLand: '#F3F1EC',
  mapLabel: '#6B6A66',
};

export type Palette = typeof light;
export type ColorScheme = 'light' | 'dark';

const dark: Palette = {
  background: '#2A2A2A',
  card: '#222222',
  text: '#F2F2F2',
  textMuted: '#B0B0B0',
  border: '#333333',
  borderStrong: '#555555',
  primary: '#F2F2F2',
  onPrimary: '#2A2A2A',
  accent: '#FF9500',
  action: '#FF9500',
  onAction: '#2A2A2A',
  accentText: '#FF9500',
  accentTint: '#3D2A12',
  success: '#6FD39A',
  successTint: '#1D3A2A',
  warning: '#F2C14E',
  warningTint: '#3D3317',
  error: '#F28B82',
  errorTint: '#422522',
  info: '#8AB9F0',
  infoTint: '#1C2F45',
  floatingOutline: '#555555',
  backdrop: '#000000A6',
  switchThumb: '#FFFFFF',
  userLocation: '#1A73E8',
  mapArea: '#FF95002E',
  mapLand: '#232426',
  mapLabel: '#A3A5AA',
};

export const palettes: Record<ColorScheme, Palette> = { light, dark };
