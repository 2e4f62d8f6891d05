import type { Coordinates } from '@kapsel/domain/geo';
import type { RouteLeg } from '@kapsel/domain/pickupRoute';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useOpenDirections } from '../../components/useOpenDirections';
import { useFormat } from '../../libs/i18n';
import { spacing, useHasLargeText } from '../../libs/theme';
import { joinTextParts } from '../../libs/utils/text.utils';

interface RouteLegRowProps {
  leg: RouteLeg<Coordinates>;
  marker: ReactNode;
  title: string;
  detail: string;
  warning?: string;
  onPress(): void;
}

export function RouteLegRow({
  leg,
  marker,
  title,
  detail,
  warning,
  onPress,
}: RouteLegRowProps) {
  const { t } = useTranslation(['route', 'navigation']);
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const openDirections = useOpenDirections();
  const directionsLabel = t('directionsTo', { place: title });
  const handleDirections = () => openDirections(leg.destination);

  return (
    <Card style={[styles.card, !hasLargeText && styles.row]}>
      <Touchable
        onPress={onPress}
        style={hasLargeText ? styles.stackedSummary : [styles.row, styles.fill]}
      >
        {marker}
        <View style={[styles.texts, !hasLargeText && styles.fill]}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="subhead">{detail}</AppText>
          <AppText variant="footnote" tone="muted">
            {joinTextParts(
              leg.distanceMeters > 0 && format.distance(leg.distanceMeters),
              t('arrival', { time: format.time(leg.arrivalAt) }),
            )}
          </AppText>
          {warning && (
            <AppText variant="footnoteStrong" tone="error">
              {warning}
            </AppText>
          )}
        </View>
      </Touchable>
      {hasLargeText ? (
        <Button
          variant="secondary"
          icon="navigate-outline"
          label={t('navigation:directions')}
          accessibilityLabel={directionsLabel}
          onPress={handleDirections}
        />
      ) : (
        <IconButton
          icon="navigate-outline"
          label={directionsLabel}
          onPress={handleDirections}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  stackedSummary: { alignItems: 'flex-start', marginBottom: spacing.xs },
  texts: {
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
  },
});
