import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import type { IconName } from '../device/icons/icons.types';
import { spacing, useTheme } from '../libs/theme';
import { PostButton } from './PostButton';
import type { TabParamList } from './routes.types';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, { selected: IconName; idle: IconName }> = {
  Map: { selected: 'map', idle: 'map-outline' },
  MyPackages: { selected: 'bag-handle', idle: 'bag-handle-outline' },
  Scanner: { selected: 'barcode', idle: 'barcode-outline' },
  Profile: { selected: 'person', idle: 'person-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation('navigation');
  const { colors } = useTheme();

  function renderTab(name: TabName) {
    const isSelected = state.routes[state.index]?.name === name;
    const color = isSelected ? colors.text : colors.textMuted;
    return (
      <Touchable
        role="tab"
        aria-label={t(`tabs.${name}.title`)}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon
          name={TAB_ICONS[name][isSelected ? 'selected' : 'idle']}
          size={24}
          color={color}
        />
        <AppText
          variant="caption"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.label}
        >
          {t(`tabs.${name}.label`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderTopColor: colors.border,
          paddingBottom: Math.max(insets.bottom, spacing.xs),
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {renderTab('Map')}
        {renderTab('MyPackages')}
      </View>
      <PostButton onPress={() => navigation.navigate('PostPackage')} />
      <View role="tablist" style={styles.tabs}>
        {renderTab('Scanner')}
        {renderTab('Profile')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderTopWidth: 1,
    paddingTop: spacing.xs,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { fontWeight: '600', textTransform: 'uppercase' },
});
