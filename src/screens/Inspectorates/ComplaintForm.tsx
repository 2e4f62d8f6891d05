import {
  createComplaintMail,
  type Inspectorate,
} from '@kapsel/domain/inspectorates';
import type { Machine } from '@kapsel/domain/machines';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateTimeDialog } from '../../components/DateTimeDialog';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ListRow } from '../../components/ListRow';
import { NoMailAppSheet } from '../../components/mail/NoMailAppSheet';
import { useMailComposer } from '../../components/mail/useMailComposer';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { TextField } from '../../components/TextField';
import { useFormat } from '../../libs/i18n';
import { formatDate, formatTime } from '../../libs/utils/formatTime.utils';
import { InspectorateCard } from './InspectorateCard';

interface ComplaintFormProps {
  header: ReactNode;
  machine: Machine;
  inspectorate: Inspectorate;
}

export function ComplaintForm({
  header,
  machine,
  inspectorate,
}: ComplaintFormProps) {
  const { t } = useTranslation('inspectorates');
  const format = useFormat();
  const [openedAt] = useState(Date.now);
  const [occurredAt, setOccurredAt] = useState(openedAt);
  const [isPickingTime, setIsPickingTime] = useState(false);
  const [description, setDescription] = useState('');
  const [handedOverDescription, setHandedOverDescription] = useState('');
  const { composeMail, unsentMail, dismissUnsentMail } = useMailComposer();
  const draft = createComplaintMail({
    shopName: machine.name,
    shopAddress: machine.address,
    occurredAt: `${formatDate(occurredAt, 'pl')}, ${formatTime(occurredAt)}`,
    description,
  });

  function composeComplaint() {
    setHandedOverDescription(description);
    composeMail(inspectorate.email, draft);
  }

  return (
    <Screen
      isScrollable
      header={header}
      footer={
        <Button
          label={t('complaint.open')}
          icon="mail-outline"
          onPress={composeComplaint}
        />
      }
    >
      <AppText variant="subhead" tone="muted">
        {t('complaint.intro')}
      </AppText>
      <InspectorateCard
        inspectorate={inspectorate}
        onPress={composeComplaint}
      />
      <ListRow
        icon="time-outline"
        title={t('complaint.when')}
        value={format.dayTime(occurredAt, openedAt)}
        onPress={() => setIsPickingTime(true)}
      />
      <TextField
        label={t('complaint.description')}
        placeholder={t('complaint.descriptionPlaceholder')}
        value={description}
        onChangeText={setDescription}
        multiline
      />
      <SectionTitle title={t('complaint.preview')} />
      <Card>
        <AppText variant="subhead" accessibilityLanguage="pl">
          {draft.body}
        </AppText>
      </Card>
      {isPickingTime && (
        <DateTimeDialog
          mode="datetime"
          initialValue={new Date(occurredAt)}
          maximumValue={new Date(openedAt)}
          onConfirm={date => {
            setOccurredAt(date.getTime());
            setIsPickingTime(false);
          }}
          onCancel={() => setIsPickingTime(false)}
        />
      )}
      {unsentMail && (
        <NoMailAppSheet mail={unsentMail} onClose={dismissUnsentMail} />
      )}
      <DiscardGuard hasUnsavedInput={description !== handedOverDescription} />
    </Screen>
  );
}
