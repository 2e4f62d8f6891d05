const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * On a phone, timers end with the app's process. This ends them with the test
 * file, since RTK Query's cache expiry would keep Jest alive for a minute.
 */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.setTimeout = new Proxy(this.global.setTimeout, {
      apply: (startTimer, _receiver, timerArguments) => {
        const timer = startTimer(...timerArguments);
        this.timers.push(timer);
        return timer;
      },
    });
  }

  async teardown() {
    this.timers.forEach(timer => clearTimeout(timer));
    await super.teardown();
  }
};
