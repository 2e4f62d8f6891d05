import {
  type PackageListing,
  RESERVATION_DURATION_MS,
} from '@kapsel/domain/packages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import {
  getTimeLeftMs,
  getTimeLeftTone,
} from '../../components/packages/reservationTime.utils';
import { ProgressBar } from '../../components/ProgressBar';
import { useFormat } from '../../libs/i18n';
import { spacing } from '../../libs/theme';

interface ReservationCountdownProps {
  listing: PackageListing;
  now: number;
  isCollector: boolean;
}

export function ReservationCountdown({
  listing,
  now,
  isCollector,
}: ReservationCountdownProps) {
  const { t } = useTranslation('packages');
  const format = useFormat();
  const timeLeftMs = getTimeLeftMs(listing, now);
  const tone = getTimeLeftTone(timeLeftMs);
  const time = format.time(listing.reservedUntil);
  const timeLeftText = t('detail.timeLeft', {
    duration: format.duration(timeLeftMs),
  });

  return (
    <View style={styles.countdown}>
      <View style={styles.texts}>
        <AppText variant="subheadStrong">
          {t(isCollector ? 'detail.pickUpBy' : 'detail.reservedUntil', {
            time,
          })}
        </AppText>
        <AppText
          variant="footnote"
          tone={tone === 'error' ? 'error' : 'muted'}
          isTabular
        >
          {timeLeftText}
        </AppText>
      </View>
      <ProgressBar
        progress={timeLeftMs / RESERVATION_DURATION_MS}
        label={timeLeftText}
        tone={tone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { gap: 6 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
