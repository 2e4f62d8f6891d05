import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../components/Icon';
import { useToast } from '../components/ToastContext';
import { Touchable } from '../components/Touchable';
import { useIsOnline } from '../libs/hooks/useIsOnline';
import { radius, spacing, useTheme } from '../libs/theme';

/** Offline it is disabled, yet still takes the press to say why. */
export function PostButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation('navigation');
  const { colors } = useTheme();
  const showToast = useToast();
  const isOnline = useIsOnline();

  return (
    <Touchable
      aria-label={t(isOnline ? 'post' : 'postUnavailable')}
      onPress={isOnline ? onPress : () => showToast(t('postOffline'), 'info')}
      style={[
        styles.button,
        { backgroundColor: isOnline ? colors.action : colors.borderStrong },
      ]}
    >
      <Icon
        name="add"
        size={28}
        color={isOnline ? colors.onAction : colors.textMuted}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 48,
    height: 48,
    marginHorizontal: spacing.xs,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
