import { getTotalCount } from '@kapsel/domain/containers';
import type { ReturnLog } from '@kapsel/domain/returns';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ContainerThumbnail } from '../../components/ContainerThumbnail';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../libs/i18n';
import { useHasLargeText } from '../../libs/theme';
import { joinTextParts } from '../../libs/utils/text.utils';

export function ReturnLogRow({ returnLog }: { returnLog: ReturnLog }) {
  const { t } = useTranslation(['returns', 'common']);
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const { counts, createdAt, machineName, value } = returnLog;

  return (
    <ListRow
      leading={
        !hasLargeText && <ContainerThumbnail counts={counts} size={44} />
      }
      title={machineName ?? t('history.otherPoint')}
      subtitle={joinTextParts(
        format.date(createdAt),
        t('common:containerCount', { count: getTotalCount(counts) }),
      )}
      trailing={
        <AppText variant="bodyStrong" isTabular>
          {format.money(value)}
        </AppText>
      }
    />
  );
}
