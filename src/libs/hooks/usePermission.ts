import { useCallback, useEffect } from 'react';
import { useDevice } from '../../device/DeviceContext';
import type { PermissionKind } from '../../device/permissions/permissions.types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  permissionChecked,
  selectPermissionStatus,
} from '../../store/permissions.slice';
import { useIsForeground } from './useIsForeground';

/** `status` is null until the first check, and is rechecked on return to the foreground. */
export function usePermission(kind: PermissionKind) {
  const { permissions, crashReporter } = useDevice();
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const status = useAppSelector(state => selectPermissionStatus(state, kind));

  useEffect(() => {
    if (isForeground) {
      permissions
        .check(kind)
        .then(result => dispatch(permissionChecked({ kind, status: result })))
        .catch(crashReporter.reportError);
    }
  }, [kind, isForeground, permissions, crashReporter, dispatch]);

  const request = useCallback(async () => {
    const result = await permissions.request(kind);
    dispatch(permissionChecked({ kind, status: result }));
    return result;
  }, [kind, permissions, dispatch]);

  return { status, request, openSettings: permissions.openSettings };
}
