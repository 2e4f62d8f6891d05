import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { SecureStorage } from '../device/storage/storage.types';

export function createSecurePersistence(storage: SecureStorage): Persistence {
  return getReactNativePersistence(storage);
}
