import { init } from '@sentry/react-native';
import { createPhoneCrashReporter } from './phoneCrashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

const SETTINGS = { dsn: 'https://key@example.com/1', environment: 'staging' };

function startReporter({ settings = SETTINGS, isOnline = true } = {}) {
  init.mockClear();
  createPhoneCrashReporter(settings, {
    subscribe: onChange => onChange(isOnline),
  });
  return init.mock.lastCall?.[0];
}

test('disables the collection of personal data', () => {
  expect(startReporter()).toMatchObject({
    ...SETTINGS,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    enableAutoSessionTracking: false,
  });
});

test('does not initialise Sentry without settings', () => {
  startReporter({ settings: null });

  expect(init).not.toHaveBeenCalled();
});

test('drops an event while offline', () => {
  const { beforeSend } = startReporter({ isOnline: false });

  expect(beforeSend({ message: 'Failure' })).toBeNull();
});

test('removes the fields that identify the user or the phone', () => {
  const event = startReporter().beforeSend({
    release: '1.0.0',
    user: { id: 'installation-id', ip_address: '192.0.2.1' },
    breadcrumbs: [{ message: 'Two bags by the gate' }],
    extra: { note: 'Two bags by the gate' },
    contexts: { device: { name: 'iPhone (Ola)', model: 'iPhone15,2' } },
  });

  expect(event).toEqual({
    release: '1.0.0',
    exception: {},
    contexts: { device: { model: 'iPhone15,2' } },
  });
});

test('redacts addresses and coordinates in an error message', () => {
  const value = 'ola@example.com at 52.23941,21.02593 kapsel://package/1';

  const event = startReporter().beforeSend({
    exception: { values: [{ type: 'Error', value }] },
  });

  expect(event.exception.values).toEqual([
    { type: 'Error', value: '[email] at [coordinate],[coordinate] [url]' },
  ]);
});
