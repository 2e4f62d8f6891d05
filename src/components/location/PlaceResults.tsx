import type { Place } from '@kapsel/domain/geocoding';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../libs/theme';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { RowListSkeleton } from '../RowListSkeleton';
import { SectionTitle } from '../SectionTitle';
import { useAnnouncement } from '../useAnnouncement';
import { PlaceRow } from './PlaceRow';
import type { PlaceSearchResult } from './usePlaceSearch';

interface PlaceResultsProps {
  result: PlaceSearchResult;
  hasQuery: boolean;
  emptyMessage: string;
  onSelect: (place: Place) => void;
  onClear: () => void;
}

export function PlaceResults({
  result: { places, isSearching, error, retry },
  hasQuery,
  emptyMessage,
  onSelect,
  onClear,
}: PlaceResultsProps) {
  const { t } = useTranslation('location');
  const hasAnswer = hasQuery && !isSearching && !error;
  useAnnouncement(
    hasAnswer ? t('search.resultCount', { count: places.length }) : undefined,
  );

  if (places.length > 0) {
    return (
      <KeyboardAwareScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      >
        {!hasQuery && <SectionTitle title={t('search.largestCities')} />}
        {places.map((place, index) => (
          <PlaceRow key={index} place={place} onPress={() => onSelect(place)} />
        ))}
      </KeyboardAwareScrollView>
    );
  }
  if (isSearching) {
    return <RowListSkeleton />;
  }
  if (error) {
    return <ErrorState error={error} onRetry={retry} />;
  }
  return (
    <EmptyState
      illustration="mapSearch"
      title={t('search.emptyTitle')}
      message={emptyMessage}
      secondaryAction={{ label: t('search.clear'), onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
