import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common';
import { corner, floatShadow, palette, space } from '@/constants';

const STEP = 1.5;

interface ZoomButtonsProps {
  zoom: number;
  max: number;
  onZoom: (zoom: number) => void;
}

/** Float over the lower right corner of a viewer. */
export function ZoomButtons({ zoom, max, onZoom }: ZoomButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      <IconButton
        icon="remove"
        label={t('records.viewer.zoomOut')}
        disabled={zoom <= 1}
        onPress={() => onZoom(Math.max(1, zoom / STEP))}
      />
      <IconButton
        icon="add"
        label={t('records.viewer.zoomIn')}
        disabled={zoom >= max}
        onPress={() => onZoom(Math.min(max, zoom * STEP))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    backgroundColor: palette.white,
    borderRadius: corner.round,
    bottom: space.lg,
    boxShadow: floatShadow,
    flexDirection: 'row',
    position: 'absolute',
    right: space.block,
  },
});
