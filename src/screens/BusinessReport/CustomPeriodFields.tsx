import { formatIsoDate, type ReportPeriod } from '@kapsel/domain/reports';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTimeDialog } from '../../components/DateTimeDialog';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../libs/i18n';

const PERIOD_ENDS = ['from', 'to'] as const;

interface CustomPeriodFieldsProps {
  period: ReportPeriod;
  onChange(period: ReportPeriod): void;
}

export function CustomPeriodFields({
  period,
  onChange,
}: CustomPeriodFieldsProps) {
  const { t } = useTranslation('report');
  const format = useFormat();
  const [editedEnd, setEditedEnd] = useState<keyof ReportPeriod | null>(null);

  return (
    <View>
      {PERIOD_ENDS.map(end => (
        <ListRow
          key={end}
          icon="calendar-outline"
          title={t(end)}
          value={format.date(parseISO(period[end]).getTime())}
          onPress={() => setEditedEnd(end)}
        />
      ))}
      {editedEnd && (
        <DateTimeDialog
          mode="date"
          initialValue={parseISO(period[editedEnd])}
          onConfirm={date => {
            onChange({ ...period, [editedEnd]: formatIsoDate(date) });
            setEditedEnd(null);
          }}
          onCancel={() => setEditedEnd(null)}
        />
      )}
    </View>
  );
}
