import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header } from '../../components/Header';
import { IconList } from '../../components/IconList';
import { DataExportRow } from '../../components/profile/DataExportRow';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { StepHeading } from '../../components/StepHeading';
import { SubmitButton } from '../../components/SubmitButton';
import { useProfile } from '../../libs/hooks/useProfile';
import { useLanguage } from '../../libs/i18n';
import { useRequestSignInCodeMutation } from '../../store/auth.api';

interface DeletionSummaryStepProps {
  onCodeSent(challengeId: string): void;
  onCancel(): void;
}

export function DeletionSummaryStep({
  onCodeSent,
  onCancel,
}: DeletionSummaryStepProps) {
  const { t } = useTranslation('profile');
  const { email } = useProfile();
  const language = useLanguage();
  const [requestCode, { isLoading, error }] = useRequestSignInCodeMutation();

  async function sendCode() {
    const { data } = await requestCode({ email, language });
    if (data) {
      onCodeSent(data.challengeId);
    }
  }

  return (
    <Screen
      isScrollable
      header={<Header title={t('deletion.title')} onLeadingPress={onCancel} />}
      footer={
        <SubmitButton
          label={t('deletion.sendCode')}
          error={error}
          isLoading={isLoading}
          onPress={sendCode}
        />
      }
    >
      <View>
        <StepHeading
          title={t('deletion.heading')}
          subtitle={t('deletion.subheading', { email })}
        />
        <DataExportRow />
      </View>
      <SectionTitle title={t('deletion.removedTitle')} />
      <IconList
        tone="error"
        items={[
          { icon: 'person-outline', text: t('deletion.removed.profile') },
          { icon: 'location-outline', text: t('deletion.removed.packages') },
          { icon: 'chatbubble-outline', text: t('deletion.removed.activity') },
          { icon: 'receipt-outline', text: t('deletion.removed.history') },
          {
            icon: 'bag-handle-outline',
            text: t('deletion.removed.reservations'),
          },
        ]}
      />
      <SectionTitle title={t('deletion.keptTitle')} />
      <IconList
        tone="neutral"
        items={[
          { icon: 'bar-chart-outline', text: t('deletion.kept.pickups') },
          { icon: 'map-outline', text: t('deletion.kept.contributions') },
        ]}
      />
    </Screen>
  );
}
