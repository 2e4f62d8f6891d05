import type { ReportPeriod } from '@kapsel/domain/reports';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ToastContext';
import { useDevice } from '../../device/DeviceContext';
import { useErrorMessage, useLanguage } from '../../libs/i18n';
import { useAppDispatch } from '../../store/hooks';
import {
  reportsApi,
  useExportBusinessReportMutation,
} from '../../store/reports.api';

export function useReportExport(period: ReportPeriod) {
  const { t } = useTranslation('report');
  const { sharing } = useDevice();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [requestExport, { isLoading }] = useExportBusinessReportMutation();

  async function exportReport() {
    try {
      const { report, csv } = await requestExport({
        period,
        language,
      }).unwrap();
      dispatch(
        reportsApi.util.upsertQueryData('getBusinessReport', period, report),
      );
      await sharing.shareFile({
        name: t('fileName', { from: period.from, to: period.to }),
        mimeType: 'text/csv',
        content: csv,
      });
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return { exportReport, isExporting: isLoading };
}
