import type { Machine } from '@kapsel/domain/machines';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconLine } from '../../components/IconLine';
import { ListRow } from '../../components/ListRow';
import { ReportStatusPanel } from '../../components/machines/ReportStatusPanel';
import { SectionTitle } from '../../components/SectionTitle';
import { useNow } from '../../libs/hooks/useNow';
import { useProfile } from '../../libs/hooks/useProfile';
import { spacing } from '../../libs/theme';
import { joinTextParts } from '../../libs/utils/text.utils';
import { MachineStatusCard } from './MachineStatusCard';
import { RecentReports } from './RecentReports';

export function MachineContent({ machine }: { machine: Machine }) {
  const { t } = useTranslation(['machines', 'common']);
  const navigation = useNavigation();
  const { isModerator } = useProfile();
  const now = useNow();
  const machineId = machine.id;
  const acceptedNames = machine.acceptedClasses?.map(key =>
    t(`common:containers.${key}.shortName`),
  );

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {machine.name}
        </AppText>
        <AppText variant="subhead" tone="muted">
          {joinTextParts(machine.address, t(`kind.${machine.kind}`))}
        </AppText>
      </View>
      <View style={styles.section}>
        <MachineStatusCard machine={machine} now={now} />
        {machine.openingNotes !== '' && (
          <IconLine icon="time-outline" text={machine.openingNotes} />
        )}
        {acceptedNames && (
          <IconLine
            icon="sync-outline"
            text={t('detail.accepts', { materials: acceptedNames.join(', ') })}
          />
        )}
      </View>
      <View style={styles.section}>
        <SectionTitle title={t('report.title')} />
        <ReportStatusPanel machineId={machineId} />
      </View>
      <RecentReports machineId={machineId} now={now} />
      <ListRow
        icon="mail-outline"
        title={t('detail.complaint')}
        subtitle={t('detail.complaintHint')}
        hasDivider={false}
        onPress={() => navigation.navigate('Complaint', { machineId })}
      />
      {isModerator && (
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('common:actions.edit')}
          onPress={() => navigation.navigate('Moderation', { machine })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
  titles: { gap: spacing.xxs },
  section: { gap: spacing.sm },
});
