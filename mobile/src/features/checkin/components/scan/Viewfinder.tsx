import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Touchable } from '@/components/common';
import { corner, measure, palette, space } from '@/constants';

export type CameraProblem = 'denied' | 'absent';

export interface ScanCameraProps {
  /** Is called for every frame that shows a QR. */
  onCode: (text: string) => void;
  /** Shown in the camera's place. */
  fallback: (problem: CameraProblem) => ReactNode;
  /** Shown around the picture while there is one, or one is coming. */
  frame: (picture: ReactNode) => ReactNode;
}

interface ViewfinderProps {
  /** Left out where the camera has no torch. */
  torch?: { on: boolean; toggle: () => void };
  children: ReactNode;
}

const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

/** The camera's picture with the frame to aim by. */
export function Viewfinder({ torch, children }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.window}>
      {children}
      <View accessible role="img" aria-label={t('checkin.scan.camera')} style={styles.frame}>
        {CORNERS.map((side, turns) => (
          <View
            key={side}
            style={[styles.corner, styles[side], { transform: [{ rotate: `${turns * 90}deg` }] }]}
          />
        ))}
      </View>
      {torch && (
        <Touchable
          role="switch"
          aria-label={t('checkin.scan.torch')}
          aria-checked={torch.on}
          onPress={torch.toggle}
          style={[styles.torch, torch.on && styles.lit]}
        >
          <Icon name={torch.on ? 'flashlight' : 'flashlight-outline'} size={24} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    alignItems: 'center',
    backgroundColor: palette.ink,
    borderColor: palette.lineFirm,
    borderRadius: corner.panel,
    borderWidth: 1,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 280,
    overflow: 'hidden',
  },
  frame: { height: 232, width: 232 },
  corner: {
    borderColor: palette.periwinkle,
    borderLeftWidth: 5,
    borderTopLeftRadius: corner.sheet,
    borderTopWidth: 5,
    height: 52,
    position: 'absolute',
    width: 52,
  },
  topLeft: { left: 0, top: 0 },
  topRight: { right: 0, top: 0 },
  bottomRight: { bottom: 0, right: 0 },
  bottomLeft: { bottom: 0, left: 0 },
  torch: {
    alignItems: 'center',
    backgroundColor: palette.white,
    borderRadius: corner.round,
    bottom: space.block,
    height: measure.button,
    justifyContent: 'center',
    position: 'absolute',
    right: space.block,
    width: measure.button,
  },
  lit: { backgroundColor: palette.periwinkle },
});
