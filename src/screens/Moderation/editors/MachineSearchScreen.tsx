import type { LabeledLocation } from '@kapsel/domain/geocoding';
import {
  type FoundMachine,
  MACHINE_SEARCH_RADIUS_METERS,
} from '@kapsel/domain/moderation';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AsyncContent } from '../../../components/AsyncContent';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { LocationPickerModal } from '../../../components/location/LocationPickerModal';
import { MachineRow } from '../../../components/machines/MachineRow';
import { StatusChip } from '../../../components/StatusChip';
import { useNow } from '../../../libs/hooks/useNow';
import { useUserLocation } from '../../../libs/hooks/useUserLocation';
import { useFormat } from '../../../libs/i18n';
import { spacing } from '../../../libs/theme';
import { useFindMachinesQuery } from '../../../store/moderation.api';
import type { ModerationNavigation } from '../moderationRoutes.types';
import { SubScreen } from '../shared/SubScreen';

function FoundMachineList({ machines }: { machines: FoundMachine[] }) {
  const { t } = useTranslation('moderation');
  const now = useNow();
  const navigation = useNavigation<ModerationNavigation>();

  return (
    <FlashList
      data={machines}
      keyExtractor={({ machine }) => machine.id}
      renderItem={({
        item: { machine, distanceMeters, isPossibleDuplicate },
      }) => (
        <View style={styles.item}>
          {isPossibleDuplicate && (
            <View style={styles.duplicateLabel}>
              <StatusChip
                tone="warning"
                icon="copy-outline"
                label={t('machines.duplicate')}
              />
            </View>
          )}
          <MachineRow
            machine={machine}
            now={now}
            distanceMeters={distanceMeters}
            onPress={() => navigation.navigate('EditMachine', { machine })}
          />
        </View>
      )}
      contentContainerStyle={styles.list}
    />
  );
}

export function MachineSearchScreen() {
  const { t } = useTranslation('moderation');
  const format = useFormat();
  const { referencePoint, position, city } = useUserLocation();
  // Fixed at mount, so that walking does not reload the list.
  const [initialPoint] = useState({
    lat: referencePoint.lat,
    lng: referencePoint.lng,
  });
  const [area, setArea] = useState<LabeledLocation | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { currentData, error, isFetching, refetch } = useFindMachinesQuery({
    coordinates: area?.coordinates ?? initialPoint,
  });
  const initialLabel = position ? t('machines.aroundYou') : city?.name;
  const openPicker = () => setIsPickerOpen(true);

  return (
    <SubScreen title={t('machines.header')}>
      <View style={styles.area}>
        <ListRow
          icon="location-outline"
          title={area?.addressLabel ?? initialLabel ?? t('machines.searchArea')}
          subtitle={t('machines.radius', {
            distance: format.distance(MACHINE_SEARCH_RADIUS_METERS),
          })}
          onPress={openPicker}
        />
      </View>
      <AsyncContent
        data={currentData?.machines}
        error={isFetching ? undefined : error}
        onRetry={refetch}
      >
        {machines =>
          machines.length === 0 ? (
            <EmptyState
              illustration="mapSearch"
              title={t('machines.emptyTitle')}
              message={t('machines.emptyMessage')}
              primaryAction={{
                label: t('machines.changeArea'),
                onPress: openPicker,
              }}
            />
          ) : (
            <FoundMachineList machines={machines} />
          )
        }
      </AsyncContent>
      <LocationPickerModal
        isOpen={isPickerOpen}
        title={t('machines.searchArea')}
        initialLocation={area}
        onConfirm={location => {
          setArea(location);
          setIsPickerOpen(false);
        }}
        onClose={() => setIsPickerOpen(false)}
      />
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  area: { paddingHorizontal: spacing.lg },
  list: { padding: spacing.lg },
  item: { gap: spacing.xs, paddingBottom: spacing.md },
  duplicateLabel: { flexDirection: 'row' },
});
