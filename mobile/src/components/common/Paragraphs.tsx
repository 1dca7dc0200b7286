import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants';

import { Text } from './Text';

/** A long plain text, in which an empty line starts a paragraph. */
export function Paragraphs({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.text}>
      {text.split(/\n\s*\n/).map((paragraph, index) => (
        <Text key={index} variant="reading" color="charcoal" selectable>
          {paragraph.trim()}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ text: { gap: space.lg } });
