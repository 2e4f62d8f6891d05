import { getDepositValue } from '@kapsel/domain/containers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnimatedAmount } from '../../components/AnimatedAmount';
import { AppText } from '../../components/AppText';
import { CountsEditor } from '../../components/CountsEditor';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FieldError } from '../../components/FieldError';
import { Header } from '../../components/Header';
import { useMachine } from '../../components/machines/useMachine';
import { Notice } from '../../components/Notice';
import { CountsTitle } from '../../components/scanner/CountsTitle';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SubmitButton } from '../../components/SubmitButton';
import { useValidationMessage } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import type { RootScreenProps } from '../../navigation/routes.types';
import { ReturnConfirmation } from './ReturnConfirmation';
import { ReturnPackageRow } from './ReturnPackageRow';
import { useReturnForm } from './useReturnForm';

export function LogReturnScreen({
  navigation,
  route,
}: RootScreenProps<'LogReturn'>) {
  const { machineId, packageId } = route.params ?? {};
  const { t } = useTranslation(['returns', 'common']);
  const getValidationMessage = useValidationMessage();
  const { machine } = useMachine(machineId);
  const form = useReturnForm(machineId, packageId);

  if (form.savedLog) {
    return (
      <ReturnConfirmation
        returnLog={form.savedLog}
        onDone={navigation.goBack}
      />
    );
  }

  return (
    <Screen
      isScrollable
      header={
        <Header
          title={t('log.header')}
          leading="close"
          onLeadingPress={navigation.goBack}
        />
      }
      footer={
        <>
          <View style={styles.total}>
            <AppText variant="subhead" tone="muted">
              {t('common:depositValue')}
            </AppText>
            <AnimatedAmount value={getDepositValue(form.counts)} />
          </View>
          {/* The counts can be scrolled out of view when the button is pressed. */}
          <FieldError message={getValidationMessage(form.countsErrorKey)} />
          <SubmitButton
            label={t('log.submit')}
            error={form.error}
            isLoading={form.isLoading}
            onPress={form.submitReturn}
          />
        </>
      }
    >
      {machine && (
        <Notice
          tone="neutral"
          icon="storefront-outline"
          title={machine.name}
          message={machine.address}
        />
      )}
      {form.packages.length > 0 && (
        <View style={styles.section}>
          <SectionTitle title={t('log.packages')} />
          {form.packages.map(item => (
            <ReturnPackageRow
              key={item.listing.id}
              item={item}
              isSelected={form.selectedIds.includes(item.listing.id)}
              onToggle={() => form.togglePackage(item.listing.id)}
            />
          ))}
        </View>
      )}
      <View style={styles.section}>
        <CountsTitle
          title={t('log.counts')}
          counts={form.counts}
          onChange={form.setCounts}
        />
        <AppText variant="footnote" tone="muted">
          {t('log.countsHint')}
        </AppText>
        <CountsEditor counts={form.counts} onChange={form.setCounts} />
      </View>
      <DiscardGuard hasUnsavedInput={form.hasTypedCounts} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
