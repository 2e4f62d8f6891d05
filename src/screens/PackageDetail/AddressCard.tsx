import type { PackageDetails } from '@kapsel/domain/packages';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { StoredPhoto } from '../../components/packages/StoredPhoto';
import { useOpenDirections } from '../../components/useOpenDirections';
import { spacing, useHasLargeText } from '../../libs/theme';
import { useUnreadMessageCount } from '../../store/notifications.hooks';

interface AddressCardProps {
  details: PackageDetails;
  isReserved: boolean;
  isCollector: boolean;
}

function DirectionsButton({ details }: { details: PackageDetails }) {
  const { t } = useTranslation('navigation');
  const openDirections = useOpenDirections();

  return (
    <Button
      label={t('directions')}
      icon="navigate-outline"
      variant="secondary"
      size="small"
      onPress={() => openDirections(details)}
    />
  );
}

function MessageButton({ packageId }: { packageId: string }) {
  const { t } = useTranslation('packages');
  const navigation = useNavigation();
  const unreadCount = useUnreadMessageCount(packageId);
  const hasUnread = unreadCount > 0;

  return (
    <Button
      label={
        hasUnread
          ? t('actions.messageUnread', { unreadCount })
          : t('actions.message')
      }
      icon={hasUnread ? 'chatbubble-ellipses' : 'chatbubble-outline'}
      variant={hasUnread ? 'primary' : 'secondary'}
      size="small"
      onPress={() =>
        navigation.navigate('Conversation', { packageId }, { pop: true })
      }
    />
  );
}

export function AddressCard({
  details,
  isReserved,
  isCollector,
}: AddressCardProps) {
  const { t } = useTranslation('packages');
  const hasLargeText = useHasLargeText();

  return (
    <Card style={styles.card}>
      <View style={hasLargeText ? styles.column : styles.row}>
        <View style={[styles.texts, !hasLargeText && styles.fill]}>
          <AppText variant="subheadStrong" selectable>
            {details.addressLabel}
          </AppText>
          <AppText variant="subhead">
            {t('detail.quotedNote', { note: details.note })}
          </AppText>
        </View>
        {details.photoPath ? (
          <StoredPhoto photoPath={details.photoPath} />
        ) : null}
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
  row: { flexDirection: 'row', gap: spacing.md },
  column: { alignItems: 'flex-start', gap: spacing.md },
  texts: { gap: spacing.xs },
  fill: { flex: 1 },
});
