import type { ReviewedFlag } from '@kapsel/domain/moderation';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { joinTextParts } from '../../../libs/utils/text.utils';
import { SectionTitle } from '../../../components/SectionTitle';
import { useFormat } from '../../../libs/i18n';
import { spacing, useTheme } from '../../../libs/theme';
import type { ModerationNavigation } from '../moderationRoutes.types';

function FlagCard({ flag, now }: { flag: ReviewedFlag; now: number }) {
  const { t } = useTranslation(['moderation', 'flags']);
  const { colors } = useTheme();
  const format = useFormat();
  const navigation = useNavigation<ModerationNavigation>();
  const { reason, comment, resolved, flagger, createdAt } = flag;
  const unnamedFlagger = t(
    reason === 'missing' ? 'case.author.pickup' : 'deletedAccount',
  );

  return (
    <Card
      onPress={
        flagger
          ? () => navigation.navigate('Account', { userId: flagger.id })
          : undefined
      }
      style={styles.card}
    >
      <Icon
        name={resolved ? 'checkmark-done' : 'flag'}
        size={18}
        color={resolved ? colors.textMuted : colors.error}
      />
      <View style={styles.texts}>
        <AppText variant="subheadStrong">
          {t(`flags:reasons.${reason}`)}
        </AppText>
        {comment ? <AppText variant="subhead">{comment}</AppText> : null}
        <AppText variant="footnote" tone="muted">
          {joinTextParts(
            flagger?.displayName ?? unnamedFlagger,
            format.dayTime(createdAt, now),
            resolved && t('case.resolved'),
          )}
        </AppText>
      </View>
      {flagger && <Icon name="chevron-forward" size={18} />}
    </Card>
  );
}

export function FlagList({
  flags,
  now,
}: {
  flags: ReviewedFlag[];
  now: number;
}) {
  const { t } = useTranslation('moderation');

  return (
    <View style={styles.list}>
      <SectionTitle title={t('case.flags')} />
      {flags.map(flag => (
        <FlagCard key={flag.id} flag={flag} now={now} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
