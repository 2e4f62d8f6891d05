import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, useTheme } from '../../libs/theme';
import { useGetPackagePhotoQuery } from '../../store/packages.api';
import { Icon } from '../Icon';
import { Skeleton } from '../Skeleton';
import { Touchable } from '../Touchable';
import { PhotoPreview, THUMBNAIL_SIZE } from './PhotoPreview';

export function StoredPhoto({ photoPath }: { photoPath: string }) {
  const { t } = useTranslation('packages');
  const { colors } = useTheme();
  const { currentData, isFetching, refetch } =
    useGetPackagePhotoQuery(photoPath);

  if (currentData) {
    return <PhotoPreview jpegBase64={currentData} />;
  }
  if (isFetching) {
    return (
      <Skeleton
        width={THUMBNAIL_SIZE}
        height={THUMBNAIL_SIZE}
        borderRadius={radius.sm}
      />
    );
  }
  return (
    <Touchable
      aria-label={t('detail.reloadPhoto')}
      onPress={refetch}
      style={[styles.retry, { backgroundColor: colors.border }]}
    >
      <Icon name="image-outline" color={colors.textMuted} />
      <Icon name="refresh" size={16} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  retry: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});
