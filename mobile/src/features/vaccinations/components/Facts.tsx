import type { Fact } from '@vetpractice/contract/certificate';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { space } from '@/constants';

/** Labelled values in two columns, or one where the text is large. */
export function Facts({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <View style={styles.grid}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <Text variant="caption">{label}</Text>
          <Text variant="control" selectable>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  fact: { maxWidth: '100%', minWidth: '50%', paddingRight: space.sm },
});
