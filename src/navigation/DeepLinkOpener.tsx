import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { DeepLink } from '../libs/utils/deepLink.utils';

interface DeepLinkOpenerProps {
  link: DeepLink | null;
  onOpened(): void;
}

/** Render it after the navigator, whose effects register the routes first. */
export function DeepLinkOpener({ link, onOpened }: DeepLinkOpenerProps) {
  const navigation = useNavigation();

  useEffect(() => {
    if (!link) {
      return;
    }
    const { target, packageId } = link;
    // Without `pop`, a screen that is already in the stack moves to its top. The
    // native stack does not support that, and stops responding to touches.
    switch (target) {
      case 'package':
        navigation.navigate('PackageDetail', { packageId }, { pop: true });
        break;
      case 'messages':
        navigation.navigate('Conversation', { packageId }, { pop: true });
        break;
      case 'repost':
        navigation.navigate('PostPackage', { repostPackageId: packageId });
        break;
    }
    onOpened();
  }, [link, navigation, onOpened]);

  return null;
}
