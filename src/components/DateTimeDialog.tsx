import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '../device/dateTimePicker/dateTimePicker.types';
import { useDevice } from '../device/DeviceContext';
import { useLanguage } from '../libs/i18n';
import { useTheme } from '../libs/theme';

type DateTimeDialogProps = Omit<
  DateTimePickerProps,
  'language' | 'colorScheme' | 'confirmLabel' | 'cancelLabel'
>;

/** The system picker in the app's language and theme. It opens on mount. */
export function DateTimeDialog(props: DateTimeDialogProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const { colorScheme } = useTheme();
  const language = useLanguage();

  return (
    <DateTimePicker
      {...props}
      language={language}
      colorScheme={colorScheme}
      confirmLabel={t('actions.done')}
      cancelLabel={t('actions.cancel')}
    />
  );
}
