import type { Coordinates } from '@kapsel/domain/geo';
import type { RouteLeg } from '@kapsel/domain/pickupRoute';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { joinTextParts } from '../../libs/utils/text.utils';
import { Touchable } from '../../components/Touchable';
import { useOpenDirections } from '../../components/useOpenDirections';
import { useFormat } from '../../libs/i18n';
import { spacing } from '../../libs/theme';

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
  const { t } = useTranslation('route');
  const format = useFormat();
  const openDirections = useOpenDirections();

  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.summary}>
        {marker}
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="subhead">{detail}</AppText>
          {leg.distanceMeters > 0 && (
            <AppText variant="footnote" tone="muted">
              {joinTextParts(
                format.distance(leg.distanceMeters),
                t('arrival', { time: format.time(leg.arrivalAt) }),
              )}
            </AppText>
          )}
          {warning && (
            <AppText variant="footnoteStrong" tone="error">
              {warning}
            </AppText>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="navigate-outline"
        label={t('directionsTo', { place: title })}
        onPress={() => openDirections(leg.destination)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flex: 1, paddingVertical: spacing.xs },
});
