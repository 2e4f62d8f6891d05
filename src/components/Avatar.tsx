import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../libs/theme';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 40 }: AvatarProps) {
  const { colors } = useTheme();
  // Array.from splits by code point, which keeps an emoji's surrogate pair.
  const initial = Array.from(name.trim())[0]?.toUpperCase();

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: colors.accentTint },
      ]}
    >
      <AppText
        variant="title"
        tone="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
      >
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
