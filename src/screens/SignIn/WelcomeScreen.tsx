import { useIsFocused } from '@react-navigation/native';
import { StatusBar, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  palettes,
  radius,
  shadow,
  sizes,
  spacing,
  ThemeProvider,
  useTheme,
} from '../../libs/theme';
import type { RootScreenProps } from '../../navigation/routes.types';
import { EmailForm } from './EmailForm';
import { SignInLinks } from './SignInLinks';
import { WelcomeBanner } from './WelcomeBanner';

// Keeps the button under the field visible while the keyboard is open.
const KEYBOARD_CLEARANCE = sizes.button + 2 * spacing.xxl;

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <ThemeProvider preference="dark">
          <WelcomeBanner />
        </ThemeProvider>
        <View
          style={[
            styles.sheet,
            {
              backgroundColor: colors.background,
              paddingBottom: insets.bottom + spacing.sm,
            },
          ]}
        >
          <EmailForm
            onCodeSent={challenge =>
              navigation.navigate('VerifyCode', challenge)
            }
          />
          <SignInLinks />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palettes.dark.card },
  content: { flexGrow: 1 },
  sheet: {
    ...shadow.sheet,
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
});
