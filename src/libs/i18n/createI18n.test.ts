import { createI18n } from './createI18n';

test.each([
  [1, '1\u00a0torba'],
  [2, '2\u00a0torby'],
  [5, '5\u00a0toreb'],
  [12, '12\u00a0toreb'],
  [22, '22\u00a0torby'],
])('selects the Polish plural form for %d', (count, expectedText) => {
  expect(createI18n('pl').t('bagCount', { count })).toBe(expectedText);
});

test('instances keep their own language', () => {
  const polish = createI18n('pl');
  createI18n('en');

  expect(polish.t('actions.close')).toBe('Zamknij');
});

test.each(['<b>Ola & "Jan"</b>', '$t(appName)', '{{place}}', "$& $' $$"])(
  'interpolates the value %s verbatim',
  name => {
    const i18n = createI18n('en');
    i18n.addResource('en', 'test', 'greeting', '{{name}} from {{place}}');

    expect(i18n.t('test:greeting', { name, place: 'Łódź' })).toBe(
      `${name} from Łódź`,
    );
  },
);
