import type { MapPin, NearbyPin } from '@kapsel/domain/mapQuery';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import type { MapLayer } from '../../store/map/map.slice';
import { AsyncContent } from '../AsyncContent';
import { EmptyState } from '../EmptyState';
import { FilterButton } from '../filters/FilterButton';
import { Header } from '../Header';
import { OfflineBanner } from '../OfflineBanner';
import { Screen } from '../Screen';
import { SectionTitle } from '../SectionTitle';
import { NearbyListFooter } from './NearbyListFooter';
import { useEmptyAreaContent } from './useEmptyAreaContent';
import type { NearbySearch } from './useNearbyPins';

interface NearbyListProps<Pin> {
  layer: MapLayer;
  search: NearbySearch;
  entries: NearbyPin<Pin>[];
  /** Whether the filters are why `entries` may be empty. */
  isFiltered: boolean;
  renderRow(entry: NearbyPin<Pin>): ReactElement;
  footerAction?: ReactNode;
}

/** The screen that lists one layer of the map. */
export function NearbyList<Pin extends MapPin>({
  layer,
  search,
  entries,
  isFiltered,
  renderRow,
  footerAction,
}: NearbyListProps<Pin>) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const format = useFormat();
  const emptyContent = useEmptyAreaContent(layer, isFiltered);
  const { query, isAroundUser, radiusMeters } = search;
  const hasResult =
    entries.length > 0 || query.isComplete || (isFiltered && query.failure);

  function renderList() {
    return (
      <FlashList
        data={entries}
        keyExtractor={entry => entry.pin.id}
        // A new filter or order starts at the top instead of following a row.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <View style={styles.row}>{renderRow(item)}</View>
        )}
        ListHeaderComponent={
          <View style={styles.row}>
            <SectionTitle
              title={t(`${layer}.cluster`, { count: entries.length })}
              detail={t(isAroundUser ? 'list.nearUser' : 'list.nearMapCenter', {
                distance: format.distance(radiusMeters),
              })}
            />
          </View>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <NearbyListFooter search={search} />
            {footerAction}
          </View>
        }
      />
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t(`${layer}.listTitle`)}
          onLeadingPress={navigation.goBack}
          actions={<FilterButton layer={layer} variant="plain" />}
        />
      }
    >
      {hasResult && <OfflineBanner />}
      <AsyncContent
        data={hasResult ? entries : undefined}
        error={query.failure}
        onRetry={query.retry}
      >
        {({ length }) =>
          length > 0 ? renderList() : <EmptyState {...emptyContent} />
        }
      </AsyncContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  row: { paddingBottom: spacing.md },
  footer: { gap: spacing.sm },
});
