import { createEmitter } from '../../dev/shared/createEmitter';

export function createFakeNetwork(isInitiallyOnline: boolean) {
  const changes = createEmitter<boolean>();
  let isOnline = isInitiallyOnline;
  return {
    subscribe(onChange: (isOnline: boolean) => void) {
      onChange(isOnline);
      return changes.subscribe(onChange);
    },
    refresh: async () => changes.emit(isOnline),
    setOnline(value: boolean) {
      isOnline = value;
      changes.emit(isOnline);
    },
  };
}
