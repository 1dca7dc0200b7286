import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { palette } from '@/constants';

import type { ViewerProps } from './viewer';

export function VideoViewer({ uri, label, onError }: ViewerProps): ReactElement {
  const player = useVideoPlayer(uri);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  return (
    <VideoView nativeControls playsInline aria-label={label} player={player} style={styles.video} />
  );
}

const styles = StyleSheet.create({
  video: { backgroundColor: palette.ink, height: '100%', width: '100%' },
});
