const ReactNativeEnvironment = require('react-native/jest/react-native-env');
const { WebSocket } = require('ws');

/** A phone's WebSocket: a failed connection only closes, where Node's would also throw. */
class PhoneWebSocket extends WebSocket {
  constructor(...args) {
    super(...args);
    this.on('error', () => undefined);
  }
}

module.exports = class extends ReactNativeEnvironment {
  timers = new Set();

  async setup() {
    await super.setup();
    this.global.WebSocket = PhoneWebSocket;
    for (const name of ['setTimeout', 'setInterval']) {
      const start = this.global[name];
      this.global[name] = (...args) => {
        const timer = start(...args);
        this.timers.add(timer);
        return timer;
      };
    }
  }

  /** The app's timers end with it, as on a phone, and do not keep Jest running. */
  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
