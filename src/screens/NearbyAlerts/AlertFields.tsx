import {
  ALERT_DAILY_CAPS,
  ALERT_MIN_VALUES,
  ALERT_RADII_METERS,
  type AlertSettings,
  DEFAULT_QUIET_HOURS,
} from '@kapsel/domain/alerts';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { TimeRangeField } from '../../components/TimeRangeField';
import { useFormat } from '../../libs/i18n';
import { AlertAreaField } from './AlertAreaField';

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
      <ChipGroup
        title={t('radius')}
        values={ALERT_RADII_METERS}
        getLabel={format.distance}
        isSelected={value => value === radius.value}
        onPress={radius.onChange}
      />
      <ChipGroup
        title={t('minValue')}
        values={ALERT_MIN_VALUES}
        getLabel={amount =>
          amount === 0 ? t('anyValue') : format.compactMoney(amount)
        }
        isSelected={value => value === minValue.value}
        onPress={minValue.onChange}
      />
      <ChipGroup
        title={t('dailyCap')}
        values={ALERT_DAILY_CAPS}
        getLabel={format.number}
        isSelected={value => value === dailyCap.value}
        onPress={dailyCap.onChange}
      />
      <View>
        <TimeRangeField
          icon="moon-outline"
          title={t('quietHours')}
          subtitle={t('quietHoursHint')}
          fromLabel={t('quietFrom')}
          toLabel={t('quietUntil')}
          value={quietHours.field.value}
          defaultRange={DEFAULT_QUIET_HOURS}
          error={quietHours.fieldState.error && t('quietHoursInvalid')}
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
