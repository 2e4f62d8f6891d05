import {
  CONTAINER_CLASSES,
  type ContainerClass,
} from '@kapsel/domain/containers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, spacing } from '../../libs/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ContainerIcon } from '../ContainerIcon';

interface ClassPickerProps {
  onSelect(containerClass: ContainerClass): void;
}

export function ClassPicker({ onSelect }: ClassPickerProps) {
  const { t } = useTranslation(['scanner', 'common']);

  return (
    <View style={styles.row}>
      {CONTAINER_CLASSES.map(containerClass => (
        <Card
          key={containerClass}
          tone="accent"
          accessibilityLabel={t('counter.countAs', {
            name: t(`common:containers.${containerClass}.name`),
          })}
          onPress={() => onSelect(containerClass)}
          style={styles.option}
        >
          <ContainerIcon containerClass={containerClass} />
          <AppText
            variant="subheadStrong"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {t(`common:containers.${containerClass}.shortName`)}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
});
