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
    switch (target) {
      case 'package':
        navigation.navigate('PackageDetail', { packageId });
        break;
      case 'messages':
        navigation.navigate('Conversation', { packageId });
        break;
      case 'repost':
        navigation.navigate('PostPackage', { repostPackageId: packageId });
        break;
    }
    onOpened();
  }, [link, navigation, onOpened]);

  return null;
}
