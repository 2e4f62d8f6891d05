import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionChip } from './OptionChip';
import type { DraftControl } from './packageDraft';
import { PhotoSources } from './PhotoSources';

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
