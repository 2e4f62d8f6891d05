import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../libs/theme';
import type { ModerationNavigation } from '../moderationRoutes.types';
import { IconBadge } from '../shared/IconBadge';

const TOOLS = [
  { name: 'hidden', route: 'HiddenContent', icon: 'eye-off-outline' },
  { name: 'registry', route: 'Registry', icon: 'barcode-outline' },
  { name: 'machines', route: 'MachineSearch', icon: 'storefront-outline' },
  { name: 'inspectorates', route: 'InspectorateList', icon: 'mail-outline' },
  { name: 'accounts', route: 'Accounts', icon: 'people-outline' },
  { name: 'log', route: 'ActionLog', icon: 'time-outline' },
] as const;

interface ToolListProps {
  counts: Partial<Record<(typeof TOOLS)[number]['name'], number>>;
}

export function ToolList({ counts }: ToolListProps) {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation<ModerationNavigation>();

  return (
    <ScrollView contentContainerStyle={styles.list}>
      {TOOLS.map(({ name, route, icon }) => (
        <ListRow
          key={name}
          leading={<IconBadge icon={icon} tone="accent" />}
          title={t(`${name}.header`)}
          subtitle={t(`tools.${name}`)}
          value={counts[name] ? String(counts[name]) : undefined}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
