import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton, type IconName } from '@/components/common';
import { Inline } from '@/components/layout';
import { corner, palette, space } from '@/constants';

import type { UploadField } from '../hooks/useUploadField';
import type { FileSource } from '../services/types';

const SOURCE_ICONS: Record<FileSource, IconName> = {
  document: 'attach-outline',
  library: 'images-outline',
  camera: 'camera-outline',
};

interface UploadControlsProps {
  upload: UploadField;
  sources: readonly FileSource[];
  purpose: 'photo' | 'record';
}

/** The progress of an upload, and the ways to start, repeat or drop it. */
export function UploadControls({ upload, sources, purpose }: UploadControlsProps): ReactElement {
  const { t } = useTranslation();
  const percent = Math.round((upload.progress ?? 0) * 100);
  const sending = upload.progress !== undefined;
  return (
    <>
      {sending && (
        <View
          accessible
          role="progressbar"
          aria-label={t('records.upload.sending')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      )}
      <Inline gap="xs" justify={purpose === 'photo' ? 'center' : undefined}>
        {upload.mayRetry && (
          <PillButton icon="refresh" label={t('common.retry')} onPress={upload.retry} />
        )}
        {!sending &&
          sources.map((source) => (
            <PillButton
              outlined
              key={source}
              icon={SOURCE_ICONS[source]}
              label={t(`records.upload.${source === 'library' ? purpose : source}`)}
              onPress={() => upload.choose(source)}
            />
          ))}
        {Boolean(upload.file ?? upload.url) && (
          <PillButton
            outlined
            icon="close"
            label={t(sending ? 'common.cancel' : 'common.remove')}
            onPress={upload.remove}
          />
        )}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: palette.lineFirm,
    borderRadius: corner.round,
    height: space.sm,
    overflow: 'hidden',
  },
  bar: { backgroundColor: palette.deepBlue, height: '100%' },
});
