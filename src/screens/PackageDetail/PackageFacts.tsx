import { getWeightGrams } from '@kapsel/domain/containers';
import { getPackageStatus, type PackageListing } from '@kapsel/domain/packages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconLine } from '../../components/IconLine';
import { PickupTerms } from '../../components/packages/PickupTerms';
import { useFormat } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import { joinTextParts } from '../../libs/utils/text.utils';

interface PackageFactsProps {
  listing: PackageListing;
  now: number;
}

/** The bags, the weight, the pickup terms and the dates. */
export function PackageFacts({ listing, now }: PackageFactsProps) {
  const { t } = useTranslation(['packages', 'common']);
  const format = useFormat();
  const { counts, bags, createdAt, pickedUpAt, availableUntil } = listing;
  const isOpen = getPackageStatus(listing, now) === 'open';

  return (
    <View style={styles.facts}>
      <IconLine
        icon="bag-handle-outline"
        text={joinTextParts(
          t('common:bagCount', { count: bags }),
          t('detail.approximateWeight', {
            weight: format.weight(getWeightGrams(counts)),
          }),
        )}
      />
      {pickedUpAt === null && <PickupTerms listing={listing} />}
      <IconLine
        icon="calendar-outline"
        text={t('detail.postedAt', { time: format.dayTime(createdAt, now) })}
      />
      {isOpen && (
        <IconLine
          icon="time-outline"
          text={t('detail.availableUntil', {
            deadline: format.deadline(availableUntil, now),
          })}
        />
      )}
      {pickedUpAt !== null && (
        <IconLine
          icon="checkmark-circle-outline"
          text={t('detail.pickedUpAt', {
            time: format.dayTime(pickedUpAt, now),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm },
});
