type Listener = (state: { isConnected: boolean }) => void;

const listeners = new Set<Listener>();
let isConnected = true;

export function setConnected(connected: boolean) {
  isConnected = connected;
  listeners.forEach((listener) => listener({ isConnected }));
}

export default {
  configure: jest.fn(),
  addEventListener(listener: Listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};
