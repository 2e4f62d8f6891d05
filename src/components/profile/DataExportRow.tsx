import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { useToast } from '../ToastContext';
import { useDevice } from '../../device/DeviceContext';
import { useErrorMessage } from '../../libs/i18n';
import { useAppSettings } from '../../libs/settings';
import { useTheme } from '../../libs/theme';
import { useExportAccountMutation } from '../../store/account.api';

export function DataExportRow() {
  const { t } = useTranslation(['profile', 'common']);
  const { colors } = useTheme();
  const { sharing } = useDevice();
  const { operatorEmail } = useAppSettings();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [requestExport, { isLoading }] = useExportAccountMutation();

  async function exportData() {
    if (isLoading) {
      return;
    }
    try {
      const accountExport = await requestExport({}).unwrap();
      await sharing.shareFile({
        name: t('export.fileName'),
        mimeType: 'application/json',
        content: JSON.stringify(accountExport, null, 2),
      });
      if (accountExport.truncatedLists.length > 0) {
        showToast(t('export.truncated', { email: operatorEmail }), 'info');
      }
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return (
    <ListRow
      icon="download-outline"
      title={t('export.action')}
      subtitle={t('export.hint')}
      trailing={
        isLoading ? (
          <ActivityIndicator
            aria-label={t('common:loading')}
            color={colors.textMuted}
          />
        ) : (
          <Icon name="share-outline" size={18} />
        )
      }
      onPress={exportData}
    />
  );
}
