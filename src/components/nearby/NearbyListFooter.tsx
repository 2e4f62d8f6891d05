import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useErrorMessage, useFormat } from '../../libs/i18n';
import { useTheme } from '../../libs/theme';
import { Button } from '../Button';
import { Notice } from '../Notice';
import type { NearbySearch } from './useNearbyPins';

export function NearbyListFooter({ search }: { search: NearbySearch }) {
  const { t } = useTranslation(['map', 'common']);
  const { colors } = useTheme();
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const { query, widerRadius, setRadius } = search;

  if (query.isLoading) {
    return (
      <ActivityIndicator
        aria-label={t('common:loading')}
        color={colors.accent}
      />
    );
  }
  if (query.failure && query.failure.code !== 'offline') {
    return (
      <Notice
        tone="error"
        message={getErrorMessage(query.failure)}
        action={{ label: t('common:actions.retry'), onPress: query.retry }}
      />
    );
  }
  if (query.isTruncated) {
    return <Notice message={t('truncated')} />;
  }
  return widerRadius ? (
    <Button
      variant="secondary"
      label={t('list.searchFurther', {
        distance: format.distance(widerRadius),
      })}
      onPress={() => setRadius(widerRadius)}
    />
  ) : null;
}
