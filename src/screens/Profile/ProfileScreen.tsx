import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { useProfile } from '../../libs/hooks/useProfile';
import { spacing } from '../../libs/theme';
import type { TabScreenProps } from '../../navigation/routes.types';
import { ProfileIdentity } from './ProfileIdentity';
import { ProfileLinks } from './ProfileLinks';
import { ProfileStats } from './ProfileStats';
import { SignOutButton } from './SignOutButton';
import { SuspensionNotice } from './SuspensionNotice';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>) {
  const { t } = useTranslation('profile');
  const profile = useProfile();

  return (
    <Screen
      isScrollable
      hasTabBar
      header={
        <>
          <Header
            title={t('title')}
            leading="logo"
            actions={
              <IconButton
                icon="settings-outline"
                label={t('settings.title')}
                onPress={() => navigation.navigate('Settings')}
              />
            }
          />
          <OfflineBanner />
        </>
      }
    >
      {profile.status === 'suspended' && <SuspensionNotice />}
      <ProfileIdentity
        profile={profile}
        onEdit={() => navigation.navigate('EditProfile')}
      />
      <View style={styles.group}>
        <ProfileStats profile={profile} />
        <ProfileLinks />
      </View>
      <View style={styles.group}>
        <SignOutButton />
        <Button
          variant="destructive"
          size="small"
          label={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
