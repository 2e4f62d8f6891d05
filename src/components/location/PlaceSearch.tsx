import type { Coordinates } from '@kapsel/domain/geo';
import {
  MAX_PLACE_QUERY_LENGTH,
  type Place,
  type PlaceScope,
} from '@kapsel/domain/geocoding';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../libs/hooks/useIsOnline';
import { spacing } from '../../libs/theme';
import { OfflineBanner } from '../OfflineBanner';
import { TextField } from '../TextField';
import { PlaceResults } from './PlaceResults';
import { usePlaceSearch } from './usePlaceSearch';

const TEXT_KEYS = {
  all: {
    label: 'search.addressLabel',
    placeholder: 'search.addressPlaceholder',
    empty: 'search.emptyAddressMessage',
  },
  localities: {
    label: 'search.cityLabel',
    placeholder: 'search.cityPlaceholder',
    empty: 'search.emptyCityMessage',
  },
} as const;

interface PlaceSearchProps {
  scope: PlaceScope;
  near: Coordinates | null;
  onSelect: (place: Place) => void;
}

export function PlaceSearch({ scope, near, onSelect }: PlaceSearchProps) {
  const { t } = useTranslation('location');
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const result = usePlaceSearch(text, near, scope);
  const textKeys = TEXT_KEYS[scope];

  return (
    <>
      <OfflineBanner message={t('search.offline')} />
      <View style={styles.field}>
        <TextField
          label={t(textKeys.label)}
          isLabelHidden
          icon="search-outline"
          placeholder={t(textKeys.placeholder)}
          value={text}
          onChangeText={setText}
          maxLength={MAX_PLACE_QUERY_LENGTH}
          // Most people find their city in the list, which a keyboard would cover.
          autoFocus={scope === 'all'}
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
        />
      </View>
      <PlaceResults
        result={result}
        hasQuery={text.trim() !== ''}
        emptyMessage={t(isOnline ? textKeys.empty : 'search.offline')}
        onSelect={onSelect}
        onClear={() => setText('')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
