import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import {
  PHOTO_PREVIEW_HEIGHT,
  PhotoPreview,
} from '../../components/packages/PhotoPreview';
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
    <View style={styles.photo}>
      {photo.kind === 'picked' ? (
        <PhotoPreview jpegBase64={photo.jpegBase64} />
      ) : (
        <StoredPhoto photoPath={photo.photoPath} />
      )}
      <IconButton
        icon="trash-outline"
        variant="floating"
        label={t('photo.remove')}
        onPress={() => field.onChange(null)}
        style={styles.removeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { minHeight: PHOTO_PREVIEW_HEIGHT, justifyContent: 'center' },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
