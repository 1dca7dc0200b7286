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
  async setup() {
    await super.setup();
    this.global.WebSocket = PhoneWebSocket;
  }
};
