import type { Coordinates } from '@kapsel/domain/geo';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/DeviceContext';
import { useToast } from './ToastContext';

/** Hands a destination to the phone's maps app, or says that there is none. */
export function useOpenDirections() {
  const { t } = useTranslation('navigation');
  const { links } = useDevice();
  const showToast = useToast();

  return async ({ lat, lng }: Coordinates) => {
    if (!(await links.openDirections({ lat, lng }))) {
      showToast(t('noMapsApp'), 'error');
    }
  };
}
