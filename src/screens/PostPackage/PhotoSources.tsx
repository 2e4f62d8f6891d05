import { PHOTO_MAX_DIMENSION } from '@kapsel/domain/packages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useDevice } from '../../device/DeviceContext';
import type { PhotoSource } from '../../device/photoPicker/photoPicker.types';
import { usePermission } from '../../libs/hooks/usePermission';
import { useTheme } from '../../libs/theme';

type PickerStatus = 'idle' | 'picking' | 'cameraDenied' | 'failed';

interface PhotoSourcesProps {
  onPicked: (jpegBase64: string) => void;
}

/** Its sheet stays open under the system picker, which iOS presents from it. */
export function PhotoSources({ onPicked }: PhotoSourcesProps) {
  const { t } = useTranslation(['post', 'common']);
  const { colors } = useTheme();
  const { photoPicker } = useDevice();
  const camera = usePermission('camera');
  const [status, setStatus] = useState<PickerStatus>('idle');

  async function pickPhoto(source: PhotoSource) {
    setStatus('picking');
    try {
      if (source === 'camera' && (await camera.request()) !== 'granted') {
        setStatus('cameraDenied');
        return;
      }
      const jpegBase64 = await photoPicker.pickPhoto(
        source,
        PHOTO_MAX_DIMENSION,
      );
      setStatus('idle');
      if (jpegBase64 !== null) {
        onPicked(jpegBase64);
      }
    } catch {
      setStatus('failed');
    }
  }

  // Resizing continues after the picker closes, and a second tap would reopen it.
  if (status === 'picking') {
    return (
      <ListRow
        leading={<ActivityIndicator aria-hidden color={colors.text} />}
        title={t('photo.adding')}
        hasDivider={false}
      />
    );
  }

  return (
    <>
      <View>
        <ListRow
          icon="camera-outline"
          title={t('photo.take')}
          onPress={() => pickPhoto('camera')}
        />
        <ListRow
          icon="images-outline"
          title={t('photo.choose')}
          hasDivider={false}
          onPress={() => pickPhoto('library')}
        />
      </View>
      {status === 'failed' && (
        <Notice tone="error" message={t('photo.failed')} />
      )}
      {status === 'cameraDenied' && (
        <Notice
          tone="warning"
          message={t('photo.cameraDenied')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: camera.openSettings,
          }}
        />
      )}
    </>
  );
}
