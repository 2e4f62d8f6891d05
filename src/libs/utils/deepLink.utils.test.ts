import { formatDeepLink, parseDeepLink } from './deepLink.utils';

test('parses the link that it formats', () => {
  const link = { target: 'messages', packageId: 'a1-b2' };

  expect(parseDeepLink(formatDeepLink(link))).toEqual(link);
});

test.each([
  'kapsel://package/',
  'kapsel://package/a/private/details',
  'kapsel://unknown/a1',
  'https://example.com/package/a1',
])('refuses %s', url => {
  expect(parseDeepLink(url)).toBeNull();
});
