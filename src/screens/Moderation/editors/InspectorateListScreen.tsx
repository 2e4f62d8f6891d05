import type { Inspectorate } from '@kapsel/domain/inspectorates';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AsyncContent } from '../../../components/AsyncContent';
import { NoInspectorates } from '../../../components/inspectorates/NoInspectorates';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { useSubscription } from '../../../libs/hooks/useSubscription';
import { spacing } from '../../../libs/theme';
import { capitalizeText } from '../../../libs/utils/text.utils';
import { subscribeToInspectorates } from '../../../services/inspectorates.service';
import type { ModerationScreenProps } from '../moderationRoutes.types';
import { IconBadge } from '../shared/IconBadge';
import { SubScreen } from '../shared/SubScreen';

const SECTIONS = [
  { name: 'unconfirmed', isVerified: false, icon: 'help', tone: 'warning' },
  { name: 'confirmed', isVerified: true, icon: 'checkmark', tone: 'success' },
] as const;

interface InspectorateSectionsProps {
  inspectorates: Inspectorate[];
  onSelect(inspectorate: Inspectorate): void;
}

function InspectorateSections({
  inspectorates,
  onSelect,
}: InspectorateSectionsProps) {
  const { t } = useTranslation('moderation');
  const sections = SECTIONS.map(section => ({
    ...section,
    offices: inspectorates.filter(
      office => office.emailVerified === section.isVerified,
    ),
  })).filter(section => section.offices.length > 0);

  return (
    <ScrollView contentContainerStyle={styles.list}>
      {sections.map(({ name, icon, tone, offices }) => (
        <View key={name}>
          <SectionTitle
            title={t(`inspectorates.${name}`)}
            detail={String(offices.length)}
          />
          {offices.map(office => (
            <ListRow
              key={office.id}
              leading={<IconBadge icon={icon} tone={tone} />}
              title={capitalizeText(office.voivodeship)}
              subtitle={office.email}
              onPress={() => onSelect(office)}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

export function InspectorateListScreen({
  navigation,
}: ModerationScreenProps<'InspectorateList'>) {
  const { t } = useTranslation('moderation');
  const { data, error, retry } = useSubscription(subscribeToInspectorates, []);

  return (
    <SubScreen title={t('inspectorates.header')}>
      <AsyncContent data={data} error={error} onRetry={retry}>
        {inspectorates =>
          inspectorates.length === 0 ? (
            <NoInspectorates onBack={navigation.goBack} />
          ) : (
            <InspectorateSections
              inspectorates={inspectorates}
              onSelect={inspectorate =>
                navigation.navigate('EditInspectorate', { inspectorate })
              }
            />
          )
        }
      </AsyncContent>
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, padding: spacing.lg },
});
