import { getDepositValue } from '@kapsel/domain/containers';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnimatedAmount } from '../../components/AnimatedAmount';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../libs/hooks/useIsOnline';
import { useErrorMessage } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import type { DraftControl } from './packageDraft';

interface SubmitBarProps {
  control: DraftControl;
  label: string;
  isLoading: boolean;
  error: unknown;
  onPress: () => void;
}

export function SubmitBar({
  control,
  label,
  isLoading,
  error,
  onPress,
}: SubmitBarProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const counts = useWatch({ control, name: 'counts' });

  return (
    <>
      {error && isOnline ? (
        <Notice tone="error" message={getErrorMessage(error)} />
      ) : null}
      <View style={styles.bar}>
        <View accessible>
          <AppText variant="footnote" tone="muted">
            {t('depositValue')}
          </AppText>
          <AnimatedAmount value={getDepositValue(counts)} />
        </View>
        <Button
          label={label}
          isLoading={isLoading}
          isDisabled={!isOnline}
          onPress={onPress}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
    columnGap: spacing.xxl,
  },
  button: { flexGrow: 1, minWidth: '45%' },
});
