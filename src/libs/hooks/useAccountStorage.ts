import { useMemo } from 'react';
import { useDevice } from '../../device/DeviceContext';
import {
  createAccountStorage,
  type ScopedStorage,
} from '../../services/storage.service';
import { useProfile } from './useProfile';

export function useAccountStorage(): ScopedStorage {
  const { storage } = useDevice();
  const { id } = useProfile();
  return useMemo(() => createAccountStorage(storage, id), [storage, id]);
}
