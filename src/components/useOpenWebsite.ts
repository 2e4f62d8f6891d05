import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/DeviceContext';
import { useToast } from './ToastContext';

/** Hands a URL to the phone's browser, or says that there is none. */
export function useOpenWebsite() {
  const { t } = useTranslation('navigation');
  const { links } = useDevice();
  const showToast = useToast();

  return async (url: string) => {
    if (!(await links.openUrl(url))) {
      showToast(t('noBrowser', { url }), 'error');
    }
  };
}
