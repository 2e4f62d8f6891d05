import { PHOTO_MAX_DIMENSION } from '@kapsel/domain/packages';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useDevice } from '../../device/DeviceContext';
import type { PhotoSource } from '../../device/photoPicker/photoPicker.types';
import { usePermission } from '../../libs/hooks/usePermission';
import { OptionChip } from './OptionChip';
import type { DraftControl } from './packageDraft';

/** The sheet stays open under the system picker, which iOS presents from it. */
function PhotoSources({
  onPicked,
}: {
  onPicked: (jpegBase64: string) => void;
}) {
  const { t } = useTranslation(['post', 'common']);
  const { photoPicker } = useDevice();
  const camera = usePermission('camera');
  const [problem, setProblem] = useState<'cameraDenied' | 'failed' | null>(
    null,
  );

  async function pickPhoto(source: PhotoSource) {
    setProblem(null);
    try {
      if (source === 'camera' && (await camera.request()) !== 'granted') {
        setProblem('cameraDenied');
        return;
      }
      const jpegBase64 = await photoPicker.pickPhoto(
        source,
        PHOTO_MAX_DIMENSION,
      );
      if (jpegBase64 !== null) {
        onPicked(jpegBase64);
      }
    } catch {
      setProblem('failed');
    }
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
      {problem === 'failed' && (
        <Notice tone="error" message={t('photo.failed')} />
      )}
      {problem === 'cameraDenied' && (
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

export function PhotoChip({ control }: { control: DraftControl }) {
  const { t } = useTranslation('post');
  const { field } = useController({ control, name: 'photo' });

  return (
    <OptionChip
      icon={field.value ? 'checkmark' : 'camera-outline'}
      label={t('photo.title')}
      sheetTitle={t('photo.title')}
    >
      {closeSheet => (
        <PhotoSources
          onPicked={jpegBase64 => {
            field.onChange({ kind: 'picked', jpegBase64 });
            closeSheet();
          }}
        />
      )}
    </OptionChip>
  );
}
