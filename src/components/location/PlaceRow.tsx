import type { Place } from '@kapsel/domain/geocoding';
import { StyleSheet, View } from 'react-native';
import { radius, useHasLargeText, useTheme } from '../../libs/theme';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';

const ICONS: Record<Place['kind'], IconName> = {
  locality: 'business-outline',
  street: 'trail-sign-outline',
  address: 'location-outline',
};

interface PlaceRowProps {
  place: Place;
  onPress: () => void;
}

export function PlaceRow({ place, onPress }: PlaceRowProps) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();

  return (
    <ListRow
      title={place.name}
      subtitle={place.description}
      accessibilityLabel={`${place.name}, ${place.description}`}
      leading={
        !hasLargeText && (
          <View style={[styles.icon, { backgroundColor: colors.card }]}>
            <Icon name={ICONS[place.kind]} size={18} />
          </View>
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  icon: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
