import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { AsyncContent } from '../../components/AsyncContent';
import { Header } from '../../components/Header';
import { NoInspectorates } from '../../components/inspectorates/NoInspectorates';
import { useAddressLabel } from '../../components/location/useAddressLabel';
import { NoMailAppSheet } from '../../components/mail/NoMailAppSheet';
import { useMailComposer } from '../../components/mail/useMailComposer';
import { Screen } from '../../components/Screen';
import { useSubscription } from '../../libs/hooks/useSubscription';
import { useUserLocation } from '../../libs/hooks/useUserLocation';
import { spacing } from '../../libs/theme';
import type { RootScreenProps } from '../../navigation/routes.types';
import { subscribeToInspectorates } from '../../services/inspectorates.service';
import { InspectorateCard } from './InspectorateCard';

function useOwnVoivodeship() {
  const { position, city } = useUserLocation();
  // Taken once, so that the list does not reorder as the user moves.
  const [coordinates] = useState(position ?? city?.coordinates ?? null);
  return useAddressLabel(coordinates).voivodeship;
}

export function InspectoratesScreen({
  navigation,
}: RootScreenProps<'Inspectorates'>) {
  const { t } = useTranslation('inspectorates');
  const ownVoivodeship = useOwnVoivodeship();
  const { data, error, retry } = useSubscription(subscribeToInspectorates, []);
  const { composeMail, unsentMail, dismissUnsentMail } = useMailComposer();
  const ownFirst = data && [
    ...data.filter(({ voivodeship }) => voivodeship === ownVoivodeship),
    ...data.filter(({ voivodeship }) => voivodeship !== ownVoivodeship),
  ];

  return (
    <Screen
      header={<Header title={t('header')} onLeadingPress={navigation.goBack} />}
    >
      <AsyncContent data={ownFirst} error={error} onRetry={retry}>
        {inspectorates =>
          inspectorates.length === 0 ? (
            <NoInspectorates onBack={navigation.goBack} />
          ) : (
            <ScrollView contentContainerStyle={styles.list}>
              <AppText variant="subhead" tone="muted" style={styles.intro}>
                {t('intro')}
              </AppText>
              {inspectorates.map(inspectorate => (
                <InspectorateCard
                  key={inspectorate.id}
                  inspectorate={inspectorate}
                  isOwnRegion={inspectorate.voivodeship === ownVoivodeship}
                  onPress={() => composeMail(inspectorate.email)}
                />
              ))}
            </ScrollView>
          )
        }
      </AsyncContent>
      {unsentMail && (
        <NoMailAppSheet mail={unsentMail} onClose={dismissUnsentMail} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.lg },
  intro: { marginBottom: spacing.sm },
});
