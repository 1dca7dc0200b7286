export { View as VideoView } from 'react-native';

export const useVideoPlayer = (uri: string) => ({
  uri,
  addListener: () => ({ remove: () => undefined }),
});
