import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll a Google host. Only our own server's answer matters here.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onNetworkChange(listener: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
