import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './storage.types';

// Unlike the named databases, the default storage is excluded from iCloud backup.
export const phoneStorage: KeyValueStorage = AsyncStorage;
