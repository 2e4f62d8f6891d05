import type { ReturnLog } from '@kapsel/domain/returns';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CountsSummary } from '../../components/CountsSummary';
import { Header } from '../../components/Header';
import { Illustration } from '../../components/Illustration';
import { ReportStatusPanel } from '../../components/machines/ReportStatusPanel';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormat } from '../../libs/i18n';
import { spacing } from '../../libs/theme';

/** Of the window's height, so that a small phone still shows the report buttons. */
const ILLUSTRATION_WIDTH_RATIO = 0.19;

interface ReturnConfirmationProps {
  returnLog: ReturnLog;
  onDone(): void;
}

export function ReturnConfirmation({
  returnLog,
  onDone,
}: ReturnConfirmationProps) {
  const { t } = useTranslation(['returns', 'common']);
  const format = useFormat();
  const { height } = useWindowDimensions();

  return (
    <Screen
      isScrollable
      header={
        <Header
          title={t('saved.header')}
          leading="close"
          onLeadingPress={onDone}
        />
      }
      footer={<Button label={t('common:actions.done')} onPress={onDone} />}
    >
      <View style={styles.summary}>
        <Illustration
          name="success"
          width={height * ILLUSTRATION_WIDTH_RATIO}
        />
        <AppText role="heading" variant="largeTitle" isTabular>
          {format.money(returnLog.value)}
        </AppText>
        <AppText variant="subhead" tone="muted" align="center">
          {t('saved.message')}
        </AppText>
      </View>
      <CountsSummary counts={returnLog.counts} />
      {returnLog.machineId && (
        <View style={styles.report}>
          <SectionTitle title={t('saved.reportPrompt')} />
          <ReportStatusPanel
            machineId={returnLog.machineId}
            onAccepted={onDone}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs },
  report: { gap: spacing.sm, marginTop: spacing.sm },
});
