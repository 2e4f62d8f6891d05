import type { Reliability } from '@kapsel/domain/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { spacing, useHasLargeText, useTheme } from '../../libs/theme';
import { joinTextParts } from '../../libs/utils/text.utils';
import { ActionRunner } from './ActionRunner';
import { useBlockAction } from './usePackageActions';

interface PartyRowProps {
  packageId: string;
  reservationId: string | null;
  name: string;
  /** Null for a collector whose reservation ended without a pickup. */
  reliability: Reliability | null;
}

function ReliabilityLines({ reliability }: { reliability: Reliability }) {
  const { t } = useTranslation('packages');
  const { givenCount, collectedCount, recentNoShowCount } = reliability;
  const handoverText = joinTextParts(
    givenCount > 0 && t('party.givenCount', { count: givenCount }),
    collectedCount > 0 && t('party.collectedCount', { count: collectedCount }),
  );

  return (
    <>
      <AppText variant="footnote" tone="muted">
        {handoverText || t('party.newcomer')}
      </AppText>
      {recentNoShowCount > 0 && (
        <AppText variant="footnote" tone="warning">
          {t('party.noShowCount', { count: recentNoShowCount })}
        </AppText>
      )}
    </>
  );
}

export function PartyRow({
  packageId,
  reservationId,
  name,
  reliability,
}: PartyRowProps) {
  const { t } = useTranslation('packages');
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const blockAction = useBlockAction(packageId, reservationId, name);

  return (
    <View style={styles.row}>
      {!hasLargeText && <Avatar name={name} />}
      <View accessible style={styles.texts}>
        <AppText variant="subheadStrong">{name}</AppText>
        {reliability ? (
          <ReliabilityLines reliability={reliability} />
        ) : (
          <AppText variant="footnote" tone="muted">
            {t('party.formerCollector')}
          </AppText>
        )}
      </View>
      <ActionRunner action={blockAction}>
        {startAction => (
          <IconButton
            icon="ban-outline"
            color={colors.textMuted}
            label={blockAction.label}
            onPress={startAction}
          />
        )}
      </ActionRunner>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
