import type { PackageDetails } from '@kapsel/domain/packages';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useToast } from '../../components/ToastContext';
import { useDevice } from '../../device/DeviceContext';
import { spacing } from '../../libs/theme';
import { ButtonRow } from './ButtonRow';

interface AddressCardProps {
  details: PackageDetails;
  isReserved: boolean;
  isCollector: boolean;
}

function DirectionsButton({ details }: { details: PackageDetails }) {
  const { t } = useTranslation('packages');
  const { links } = useDevice();
  const showToast = useToast();

  async function openDirections() {
    if (!(await links.openDirections({ lat: details.lat, lng: details.lng }))) {
      showToast(t('toasts.noMapsApp'), 'error');
    }
  }

  return (
    <Button
      label={t('actions.directions')}
      icon="navigate-outline"
      variant="secondary"
      size="small"
      onPress={openDirections}
    />
  );
}

function MessageButton({ packageId }: { packageId: string }) {
  const { t } = useTranslation('packages');
  const navigation = useNavigation();

  return (
    <Button
      label={t('actions.message')}
      icon="chatbubble-outline"
      variant="secondary"
      size="small"
      onPress={() => navigation.navigate('Conversation', { packageId })}
    />
  );
}

export function AddressCard({
  details,
  isReserved,
  isCollector,
}: AddressCardProps) {
  const { t } = useTranslation('packages');

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="subheadStrong" selectable>
          {details.addressLabel}
        </AppText>
        <AppText variant="subhead">
          {t('detail.quotedNote', { note: details.note })}
        </AppText>
      </View>
      {isReserved && (
        <ButtonRow>
          {isCollector && <DirectionsButton details={details} />}
          <MessageButton packageId={details.packageId} />
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 14 },
  texts: { gap: spacing.xs },
});
