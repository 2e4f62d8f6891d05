import { Linking, Platform } from 'react-native';
import { phoneLinks } from './phoneLinks';

test.each([
  ['ios', 'maps://?daddr=52.23,21.01'],
  ['android', 'geo:52.23,21.01?q=52.23,21.01'],
])('opens the maps app on %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Linking.openURL.mockResolvedValue(true);

  await phoneLinks.openDirections({ lat: 52.23, lng: 21.01 });

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('resolves to false when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));

  expect(await phoneLinks.openUrl('mailto:a@example.com')).toBe(false);
});
