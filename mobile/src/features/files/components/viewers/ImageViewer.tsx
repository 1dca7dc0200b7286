import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { palette } from '@/constants';

import type { ViewerProps } from './viewer';
import { followFingers, MAX_ZOOM, repose, WHOLE, type Finger, type Size } from './zoom';
import { ZoomButtons } from './ZoomButtons';

function fingersOf({ nativeEvent }: GestureResponderEvent): Finger[] {
  return nativeEvent.touches.map(({ pageX, pageY }) => ({ pageX, pageY }));
}

export function ImageViewer({ uri, label, onError }: ViewerProps): ReactElement {
  const [pose, setPose] = useState(WHOLE);
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const fingers = useRef<Finger[]>([]);

  function follow(event: GestureResponderEvent): void {
    const [before, after] = [fingers.current, fingersOf(event)];
    fingers.current = after;
    setPose((current) => followFingers(current, frame, before, after));
  }

  const transform = [{ translateX: pose.x }, { translateY: pose.y }, { scale: pose.zoom }];
  return (
    <>
      <View
        style={styles.stage}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderStart={(event) => void (fingers.current = fingersOf(event))}
        onResponderMove={follow}
      >
        <View style={[styles.picture, { transform }]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            // Every pixel is needed when zoomed in, and no copy may outlast a sign-out.
            allowDownscaling={false}
            cachePolicy="none"
            onError={onError}
            style={styles.picture}
          />
        </View>
      </View>
      <ZoomButtons
        zoom={pose.zoom}
        max={MAX_ZOOM}
        onZoom={(zoom) => setPose(repose(pose, frame, zoom))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { backgroundColor: palette.ink, flex: 1, overflow: 'hidden', touchAction: 'none' },
  picture: { flex: 1, pointerEvents: 'none' },
});
