import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import { AppText } from '../AppText';
import { PackageStatusChip } from './PackageStatusChip';

/** The value with the status chip beside it. */
export function PackageHeadline(
  props: ComponentProps<typeof PackageStatusChip>,
) {
  const format = useFormat();

  return (
    <View style={styles.row}>
      <AppText role="heading" variant="largeTitle" isTabular>
        {format.money(props.listing.estValue)}
      </AppText>
      <PackageStatusChip {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
