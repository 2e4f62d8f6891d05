import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, sizes, spacing, useTheme } from '../libs/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Logo } from './Logo';

const LEADING_ICONS = { back: 'chevron-back', close: 'close' } as const;

interface HeaderProps {
  title: string;
  leading?: 'back' | 'close' | 'logo';
  onLeadingPress?: () => void;
  actions?: ReactNode;
}

export function Header({
  title,
  leading = 'back',
  onLeadingPress,
  actions,
}: HeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // The leading side mirrors the actions' width, which centres the title.
  const [actionsWidth, setActionsWidth] = useState(0);

  return (
    <View style={[styles.header, { borderBottomColor: colors.border }]}>
      <View style={[styles.side, { width: actionsWidth }]}>
        {leading === 'logo' && (
          <View aria-hidden style={styles.logo}>
            <Logo />
          </View>
        )}
        {leading !== 'logo' && onLeadingPress && (
          <IconButton
            icon={LEADING_ICONS[leading]}
            label={t(`actions.${leading}`)}
            onPress={onLeadingPress}
          />
        )}
      </View>
      <AppText
        role="heading"
        variant="bodyStrong"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View
        onLayout={event => setActionsWidth(event.nativeEvent.layout.width)}
        style={styles.side}
      >
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderBottomWidth: 1,
  },
  side: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  logo: { paddingLeft: 10 },
  title: { flex: 1, marginHorizontal: spacing.xs },
});
