import type { Profile } from '@kapsel/domain/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { StatusChip } from '../../components/StatusChip';
import { spacing } from '../../libs/theme';

interface ProfileIdentityProps {
  profile: Profile;
  onEdit(): void;
}

export function ProfileIdentity({ profile, onEdit }: ProfileIdentityProps) {
  const { t } = useTranslation('profile');
  const isBusiness = profile.accountType === 'business';

  return (
    <View style={styles.identity}>
      <Avatar name={profile.displayName} size={80} />
      <AppText
        role="heading"
        variant="title"
        align="center"
        style={styles.name}
      >
        {profile.displayName}
      </AppText>
      <StatusChip
        label={t(`accountType.${profile.accountType}`)}
        tone={isBusiness ? 'accent' : 'neutral'}
        icon={isBusiness ? 'storefront-outline' : 'person-outline'}
      />
      <IconButton
        icon="create-outline"
        label={t('edit.title')}
        onPress={onEdit}
        style={styles.editButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  name: { alignSelf: 'stretch' },
  // Lines the icon up with the header's action.
  editButton: { position: 'absolute', top: 0, right: -10 },
});
