import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useOpenWebsite } from '../../components/useOpenWebsite';
import { spacing } from '../../libs/theme';
import type { RootScreenProps } from '../../navigation/routes.types';
import { DATA_CREDITS, getPackageUrl, LIBRARY_CREDITS } from './credits';

export function LicencesScreen({ navigation }: RootScreenProps<'Licences'>) {
  const { t } = useTranslation('legal');
  const openWebsite = useOpenWebsite();
  const linkIcon = <Icon name="open-outline" size={18} />;

  return (
    <Screen
      isScrollable
      header={
        <Header
          title={t('licences.title')}
          onLeadingPress={navigation.goBack}
        />
      }
      contentStyle={styles.content}
    >
      <AppText variant="subhead" tone="muted">
        {t('licences.summary')}
      </AppText>
      <View>
        <SectionTitle title={t('licences.dataTitle')} />
        {DATA_CREDITS.map(({ id, url }) => (
          <ListRow
            key={id}
            title={t(`licences.data.${id}.owner`)}
            subtitle={t(`licences.data.${id}.usage`)}
            trailing={linkIcon}
            onPress={() => openWebsite(url)}
          />
        ))}
      </View>
      <View>
        <SectionTitle title={t('licences.librariesTitle')} />
        {LIBRARY_CREDITS.map(({ name, packageName, licence }) => (
          <ListRow
            key={name}
            title={name}
            value={licence}
            trailing={linkIcon}
            onPress={() => openWebsite(getPackageUrl(packageName))}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
