import { CALENDAR_UNITS, reportPeriodSchema } from '@kapsel/domain/reports';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AsyncContent } from '../../components/AsyncContent';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Header } from '../../components/Header';
import { usePackageNavigation } from '../../components/packages/usePackageNavigation';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useValidationMessage } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import type { RootScreenProps } from '../../navigation/routes.types';
import { useGetBusinessReportQuery } from '../../store/reports.api';
import { CustomPeriodFields } from './CustomPeriodFields';
import { PeriodStepper } from './PeriodStepper';
import { ReportContent, ReportSkeleton } from './ReportContent';
import { usePeriodSelection } from './usePeriodSelection';
import { useReportExport } from './useReportExport';

const PERIOD_MODES = [...CALENDAR_UNITS, 'custom'] as const;

export function BusinessReportScreen({
  navigation,
}: RootScreenProps<'BusinessReport'>) {
  const { t } = useTranslation('report');
  const getValidationMessage = useValidationMessage();
  const { openPostForm } = usePackageNavigation();
  const selection = usePeriodSelection();
  const { mode, period } = selection;
  const periodIssue = reportPeriodSchema.safeParse(period).error?.issues[0];
  const { currentData, error, isFetching, refetch } = useGetBusinessReportQuery(
    period,
    { skip: periodIssue !== undefined },
  );
  const { exportReport, isExporting } = useReportExport(period);

  return (
    <Screen
      header={
        <>
          <Header title={t('header')} onLeadingPress={navigation.goBack} />
          <SegmentedTabs
            options={PERIOD_MODES.map(value => ({
              value,
              label: t(`modes.${value}`),
            }))}
            value={mode}
            onChange={selection.selectMode}
          />
        </>
      }
      footer={
        <Button
          label={t('export')}
          icon="share-outline"
          isDisabled={!currentData}
          isLoading={isExporting}
          onPress={exportReport}
        />
      }
    >
      {/* The key scrolls the new mode's period controls into view. */}
      <ScrollView key={mode} contentContainerStyle={styles.content}>
        {mode === 'custom' ? (
          <View style={styles.customPeriod}>
            <CustomPeriodFields
              period={period}
              onChange={selection.setCustomPeriod}
            />
            <FieldError message={getValidationMessage(periodIssue?.message)} />
          </View>
        ) : (
          <View style={styles.stepper}>
            <PeriodStepper selection={selection} />
          </View>
        )}
        {!periodIssue && (
          <AsyncContent
            data={currentData}
            error={isFetching ? undefined : error}
            onRetry={refetch}
            skeleton={<ReportSkeleton />}
          >
            {report => (
              <ReportContent report={report} onPost={() => openPostForm()} />
            )}
          </AsyncContent>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  customPeriod: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  stepper: { padding: spacing.xs },
});
