import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';

export function NoInspectorates({ onBack }: { onBack(): void }) {
  const { t } = useTranslation(['inspectorates', 'common']);

  return (
    <EmptyState
      illustration="inbox"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      secondaryAction={{ label: t('common:actions.back'), onPress: onBack }}
    />
  );
}
