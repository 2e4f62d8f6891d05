import type { PhoneController } from '../phoneController';
import { FRAMES } from '../phoneSettings';

const DARK_SCHEME_QUERY = '(prefers-color-scheme: dark)';

/** react-native-web reads the system's colour scheme from this media query. */
function simulateColorScheme(phone: PhoneController): void {
  const matchBrowserMedia = window.matchMedia.bind(window);
  const schemeQuery = matchBrowserMedia('not all');
  Object.defineProperty(schemeQuery, 'matches', {
    get: () => phone.getState().settings.theme === 'dark',
  });
  window.matchMedia = query =>
    query === DARK_SCHEME_QUERY ? schemeQuery : matchBrowserMedia(query);

  phone.watchSetting('theme', theme => {
    document.documentElement.dataset.theme = theme;
    schemeQuery.dispatchEvent(
      new MediaQueryListEvent('change', { matches: theme === 'dark' }),
    );
  });
}

/** A permission changes in Settings, from which the app returns to the foreground. */
function simulateReturnFromSettings(phone: PhoneController): void {
  for (const kind of ['location', 'camera', 'notifications'] as const) {
    phone.watchSetting(kind, () =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
  }
}

/** A browser scrolls any clipped view to its focused input, even in a sheet that is opening. */
function preventScrollingOfViews(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (
        target instanceof HTMLDivElement &&
        getComputedStyle(target).overflow === 'hidden'
      ) {
        target.scrollTo(0, 0);
      }
    },
    { capture: true },
  );
}

/** Must run before react-native-web loads. */
export function simulateSystem(phone: PhoneController): void {
  const { documentElement } = document;
  simulateColorScheme(phone);
  simulateReturnFromSettings(phone);
  preventScrollingOfViews();
  phone.watchSetting('frame', frame => {
    const { topInset, bottomInset } = FRAMES[frame];
    documentElement.style.setProperty('--top-inset', `${topInset}px`);
    documentElement.style.setProperty('--bottom-inset', `${bottomInset}px`);
  });
  phone.watchSetting('language', language => {
    documentElement.lang = language;
  });
}
