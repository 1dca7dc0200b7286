import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants';

import type { Action } from './Button';
import { PillButton } from './Pills';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: Action;
  /** Left out, it is a heading between the rows of a list. */
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <Text variant="cardTitle" heading={2}>
          {title}
        </Text>
        {action && <PillButton {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  head: {
    alignItems: 'center',
    columnGap: space.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
