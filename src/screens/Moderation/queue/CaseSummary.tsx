import type { FlagCase, FlaggedContent } from '@kapsel/domain/flags';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ContainerThumbnail } from '../../../components/ContainerThumbnail';
import { STATUS_APPEARANCE } from '../../../components/machines/machineAppearance';
import { joinTextParts } from '../../../libs/utils/text.utils';
import { StatusChip } from '../../../components/StatusChip';
import { useFormat } from '../../../libs/i18n';
import { spacing, useHasLargeText } from '../../../libs/theme';
import { IconBadge } from '../shared/IconBadge';

const THUMBNAIL_SIZE = 56;

function Thumbnail({ content }: { content: FlaggedContent }) {
  if (content.type !== 'machine_report') {
    return <ContainerThumbnail counts={content.counts} size={THUMBNAIL_SIZE} />;
  }
  const { icon, tone } = STATUS_APPEARANCE[content.status];
  return <IconBadge icon={icon} tone={tone} size={THUMBNAIL_SIZE} />;
}

interface CaseSummaryProps {
  flagCase: FlagCase;
  caption: string;
}

export function CaseSummary({ flagCase, caption }: CaseSummaryProps) {
  const { t } = useTranslation(['moderation', 'machines']);
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const { content, openReasons, hiddenAt } = flagCase;
  const isReport = content.type === 'machine_report';

  return (
    <View style={styles.row}>
      {!hasLargeText && <Thumbnail content={content} />}
      <View style={styles.texts}>
        <AppText variant="footnote" tone="muted">
          {caption}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {isReport
            ? content.machineName
            : joinTextParts(format.money(content.estValue), content.areaLabel)}
        </AppText>
        {isReport && (
          <AppText variant="subhead">
            {t('case.reportedStatus', {
              status: t(`machines:status.${content.status}`),
            })}
          </AppText>
        )}
        <View style={styles.chips}>
          {openReasons.length > 0 && (
            <StatusChip
              tone="error"
              icon="flag"
              label={t('case.flagCount', { count: openReasons.length })}
            />
          )}
          {hiddenAt !== null && (
            <StatusChip
              tone="warning"
              icon="eye-off"
              label={t('case.hidden')}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xxs,
  },
});
