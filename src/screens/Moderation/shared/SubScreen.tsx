import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Screen } from '../../../components/Screen';

interface SubScreenProps extends Omit<ComponentProps<typeof Screen>, 'header'> {
  title: string;
  actions?: ReactNode;
}

/** A screen of the moderation stack: a back button and the offline banner. */
export function SubScreen({ title, actions, ...screenProps }: SubScreenProps) {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();

  return (
    <Screen
      {...screenProps}
      header={
        <>
          <Header
            title={title}
            actions={actions}
            onLeadingPress={navigation.goBack}
          />
          {!screenProps.footer && <OfflineBanner message={t('offline')} />}
        </>
      }
    />
  );
}
