import { Linking, Platform } from 'react-native';
import type { Links } from './links.types';

/** `openURL` rejects on both platforms when no app handles `url`. */
function openUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

export const phoneLinks: Links = {
  openUrl,

  openDirections: ({ lat, lng }) =>
    openUrl(
      Platform.OS === 'ios'
        ? `maps://?daddr=${lat},${lng}`
        : `geo:${lat},${lng}?q=${lat},${lng}`,
    ),

  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,

  subscribe(onUrl) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      onUrl(url),
    );
    return () => subscription.remove();
  },
};
