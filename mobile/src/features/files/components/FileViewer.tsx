import type { FileType } from '@vetpractice/contract/files';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MessageView, NoDataView, Text } from '@/components/common';
import { Column } from '@/components/layout';
import { corner } from '@/constants';

import { useOpenedFile } from '../hooks/useOpenedFile';
import type { PetFile } from '../services/keptFiles';
import { ImageViewer } from './viewers/ImageViewer';
import { PdfViewer } from './viewers/PdfViewer';
import { VideoViewer } from './viewers/VideoViewer';
import type { ViewerProps } from './viewers/viewer';

const VIEWERS: Record<FileType, ComponentType<ViewerProps>> = {
  'image/jpeg': ImageViewer,
  'image/png': ImageViewer,
  'application/pdf': PdfViewer,
  'video/mp4': VideoViewer,
};

/** Fills the room that is left with the file, and keeps it for reading offline. */
export function FileViewer({ file, label }: { file: PetFile; label: string }): ReactElement {
  const { t } = useTranslation();
  const { address, keeping } = useOpenedFile(file);
  const [failed, setFailed] = useState(false);
  const Viewer = VIEWERS[file.mime];

  if (address.data === undefined) return <NoDataView query={address} />;
  if (failed) {
    // A video's link may have run out during a pause, so the address is asked for anew.
    const retry = (): void => void address.refetch().then(() => setFailed(false));
    return (
      <MessageView
        icon="alert-circle-outline"
        title={t('records.viewer.failed')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  return (
    <Column fill gap="sm">
      <View style={styles.frame}>
        <Viewer uri={address.data} label={label} onError={() => setFailed(true)} />
      </View>
      {keeping && (
        <Text variant="caption" centered aria-live="polite">
          {t(`records.viewer.${keeping}`)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: corner.listCard, flex: 1, overflow: 'hidden' },
});
