import { DEPOSIT_TERMS, type Material } from '@kapsel/domain/products';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../libs/theme';
import { ContainerIcon } from '../ContainerIcon';
import { Icon, type IconName } from '../Icon';

interface ProductThumbnailProps {
  /** Null for a barcode without a product. */
  material: Material | null;
  size?: number;
}

function getIconName(material: Material | null): IconName {
  if (material === null) {
    return 'barcode-outline';
  }
  return material === 'glass_single_use' ? 'wine-outline' : 'cube-outline';
}

export function ProductThumbnail({
  material,
  size = 64,
}: ProductThumbnailProps) {
  const { colors } = useTheme();
  const containerClass = material && DEPOSIT_TERMS[material]?.containerClass;
  const backgroundColor = containerClass ? colors.accentTint : colors.card;

  return (
    <View
      style={[styles.thumbnail, { width: size, height: size, backgroundColor }]}
    >
      {containerClass ? (
        <ContainerIcon containerClass={containerClass} height={size * 0.74} />
      ) : (
        <Icon
          name={getIconName(material)}
          size={size / 2}
          color={colors.textMuted}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
