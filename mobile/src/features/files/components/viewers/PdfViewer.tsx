import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import { palette } from '@/constants';

import type { ViewerProps } from './viewer';

export function PdfViewer({ uri, label, onError }: ViewerProps): ReactElement {
  return (
    <View aria-label={label} style={styles.pages}>
      <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={styles.pages} />
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { backgroundColor: palette.lineFirm, flex: 1 },
});
