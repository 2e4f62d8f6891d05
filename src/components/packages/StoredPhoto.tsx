import { useTranslation } from 'react-i18next';
import { radius } from '../../libs/theme';
import { useGetPackagePhotoQuery } from '../../store/packages.api';
import { Button } from '../Button';
import { Skeleton } from '../Skeleton';
import { PHOTO_PREVIEW_HEIGHT, PhotoPreview } from './PhotoPreview';

export function StoredPhoto({ photoPath }: { photoPath: string }) {
  const { t } = useTranslation('packages');
  const { currentData, isFetching, refetch } =
    useGetPackagePhotoQuery(photoPath);

  if (currentData) {
    return <PhotoPreview jpegBase64={currentData} />;
  }
  if (isFetching) {
    return <Skeleton height={PHOTO_PREVIEW_HEIGHT} borderRadius={radius.sm} />;
  }
  return (
    <Button
      label={t('detail.reloadPhoto')}
      icon="image-outline"
      variant="accent"
      onPress={refetch}
    />
  );
}
