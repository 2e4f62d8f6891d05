import { PRODUCT_NAME_MAX_LENGTH } from '@kapsel/domain/products';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { useDebouncedValue } from '../../../libs/hooks/useDebouncedValue';
import { StatusChip } from '../../../components/StatusChip';
import { spacing } from '../../../libs/theme';
import { useSearchProductsInfiniteQuery } from '../../../store/moderation.api';
import type { ModerationScreenProps } from '../moderationRoutes.types';
import { PagedList } from '../shared/PagedList';
import { ProductLines } from '../shared/ProductLines';
import { SEARCH_DELAY_MS, SearchField } from '../shared/SearchField';
import { SubScreen } from '../shared/SubScreen';

export function RegistryScreen({
  navigation,
}: ModerationScreenProps<'Registry'>) {
  const { t } = useTranslation(['moderation', 'scanner']);
  const [typedText, setTypedText] = useState('');
  const text = useDebouncedValue(typedText.trim(), SEARCH_DELAY_MS);
  const query = useSearchProductsInfiniteQuery({ text });
  const addAction = {
    label: t('registry.add'),
    onPress: () =>
      navigation.navigate('AddProduct', { searchText: typedText.trim() }),
  };

  return (
    <SubScreen
      title={t('registry.header')}
      actions={<IconButton icon="add" {...addAction} />}
    >
      <SearchField
        label={t('registry.search')}
        value={typedText}
        onChangeText={setTypedText}
        maxLength={PRODUCT_NAME_MAX_LENGTH}
      />
      <PagedList
        hasCards
        query={query}
        getKey={product => product.barcode}
        renderItem={product => (
          <Card
            onPress={() => navigation.navigate('EditProduct', { product })}
            style={styles.card}
          >
            <ProductLines
              product={product}
              chip={
                !product.verified && (
                  <StatusChip
                    tone="info"
                    icon="people"
                    label={t('scanner:result.community')}
                  />
                )
              }
            />
          </Card>
        )}
        renderEmptyState={() => (
          <EmptyState
            illustration="camera"
            title={t('registry.emptyTitle')}
            message={t('registry.emptyMessage')}
            primaryAction={addAction}
          />
        )}
      />
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
