import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useAppSettings } from '../../libs/settings';
import { spacing } from '../../libs/theme';
import type { RootScreenProps } from '../../navigation/routes.types';

const DOCUMENT_ICONS = {
  terms: 'gift-outline',
  privacy: 'lock-closed-outline',
} as const;

/** It also opens signed out, so it must not read the profile. */
export function LegalScreen({ navigation, route }: RootScreenProps<'Legal'>) {
  const { document: documentName } = route.params;
  const { t } = useTranslation('legal');
  const { operatorName, operatorAddress, operatorEmail } = useAppSettings();
  const sections = t(`${documentName}.sections`, {
    returnObjects: true,
    operatorName,
    operatorEmail,
  });

  return (
    <Screen
      isScrollable
      header={
        <Header
          title={t(`${documentName}.title`)}
          onLeadingPress={navigation.goBack}
        />
      }
      contentStyle={styles.content}
    >
      <Notice
        tone="accent"
        icon={DOCUMENT_ICONS[documentName]}
        message={t(`${documentName}.summary`)}
      />
      {Object.values(sections).map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <SectionTitle title={heading} />
          {body.split('\n').map(paragraph => (
            <AppText key={paragraph} variant="subhead" selectable>
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
      <Card style={styles.section}>
        <SectionTitle title={t('operator')} />
        <AppText variant="subhead" selectable>
          {[operatorName, operatorAddress, operatorEmail].join('\n')}
        </AppText>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  section: { gap: spacing.sm },
});
