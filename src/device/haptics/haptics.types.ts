export type HapticKind = 'selection' | 'success' | 'warning';

export interface Haptics {
  trigger(kind: HapticKind): void;
}
