import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { PhotoPreview } from '../../components/packages/PhotoPreview';
import { StoredPhoto } from '../../components/packages/StoredPhoto';
import { spacing } from '../../libs/theme';
import type { DraftControl } from './packageDraft';

export function AttachedPhoto({ control }: { control: DraftControl }) {
  const { t } = useTranslation('post');
  const { field } = useController({ control, name: 'photo' });
  const photo = field.value;

  if (!photo) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ListRow
        leading={
          photo.kind === 'picked' ? (
            <PhotoPreview jpegBase64={photo.jpegBase64} />
          ) : (
            <StoredPhoto photoPath={photo.photoPath} />
          )
        }
        title={t('photo.attached')}
        hasDivider={false}
        trailing={
          <IconButton
            icon="trash-outline"
            label={t('photo.remove')}
            onPress={() => field.onChange(null)}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: spacing.sm },
});
