import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../libs/i18n';
import { sizes, spacing } from '../../libs/theme';
import { useAppDispatch } from '../../store/hooks';
import { updatePreferences } from '../../store/preferences.thunks';

export function SignInLinks() {
  const navigation = useNavigation();
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const otherLanguage = useLanguage() === 'pl' ? 'en' : 'pl';

  const links = [
    {
      label: t('welcome.terms'),
      onPress: () => navigation.navigate('Legal', { document: 'terms' }),
    },
    {
      label: t('welcome.privacy'),
      onPress: () => navigation.navigate('Legal', { document: 'privacy' }),
    },
    {
      label: t('welcome.otherLanguage'),
      onPress: () => dispatch(updatePreferences({ language: otherLanguage })),
    },
  ];

  return (
    <View style={styles.links}>
      {links.map(({ label, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.link}>
          <AppText variant="footnote" tone="muted" style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  label: { textDecorationLine: 'underline' },
});
