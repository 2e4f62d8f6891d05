import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

interface OnboardingOpenerProps {
  isPending: boolean;
  onOpened(): void;
}

/** Render it after `DeepLinkOpener`, so that closing the onboarding reveals the link's screen. */
export function OnboardingOpener({
  isPending,
  onOpened,
}: OnboardingOpenerProps) {
  const navigation = useNavigation();

  useEffect(() => {
    if (isPending) {
      navigation.navigate('HowItWorks');
      onOpened();
    }
  }, [isPending, navigation, onOpened]);

  return null;
}
