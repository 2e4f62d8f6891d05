import {
  ALERT_DAILY_CAPS,
  ALERT_MIN_VALUES,
  ALERT_RADII_METERS,
  type AlertSettings,
} from '@kapsel/domain/alerts';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwitchRow } from '../../components/SwitchRow';
import { useFormat } from '../../libs/i18n';
import { AlertAreaField } from './AlertAreaField';
import { PresetField } from './PresetField';
import { QuietHoursField } from './QuietHoursField';

export function AlertFields({ control }: { control: Control<AlertSettings> }) {
  const { t } = useTranslation('alerts');
  const format = useFormat();
  const center = useController({ control, name: 'center' }).field;
  const radius = useController({ control, name: 'radiusMeters' }).field;
  const minValue = useController({ control, name: 'minValue' }).field;
  const dailyCap = useController({ control, name: 'dailyCap' }).field;
  const email = useController({ control, name: 'isEmailEnabled' }).field;
  const quietHours = useController({ control, name: 'quietHours' });

  return (
    <>
      <AlertAreaField
        center={center.value}
        radiusMeters={radius.value}
        onChange={center.onChange}
      />
      <PresetField
        label={t('radius')}
        presets={ALERT_RADII_METERS}
        formatPreset={format.distance}
        value={radius.value}
        onChange={radius.onChange}
      />
      <PresetField
        label={t('minValue')}
        presets={ALERT_MIN_VALUES}
        formatPreset={amount =>
          amount === 0 ? t('anyValue') : format.compactMoney(amount)
        }
        value={minValue.value}
        onChange={minValue.onChange}
      />
      <PresetField
        label={t('dailyCap')}
        presets={ALERT_DAILY_CAPS}
        formatPreset={format.number}
        value={dailyCap.value}
        onChange={dailyCap.onChange}
      />
      <View>
        <QuietHoursField
          value={quietHours.field.value}
          isInvalid={quietHours.fieldState.invalid}
          onChange={quietHours.field.onChange}
        />
        <SwitchRow
          icon="mail-outline"
          title={t('email')}
          subtitle={t('emailHint')}
          value={email.value}
          onValueChange={email.onChange}
        />
      </View>
    </>
  );
}
