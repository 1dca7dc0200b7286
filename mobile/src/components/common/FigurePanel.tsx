import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants';

import { Card } from './Card';
import { Text } from './Text';

interface FigurePanelProps {
  label: string;
  figure: string;
  note?: string;
  children?: ReactNode;
}

export function FigurePanel({ label, figure, note, children }: FigurePanelProps): ReactElement {
  return (
    <Card variant="wash" style={styles.panel}>
      <Text variant="secondary" centered>
        {label}
      </Text>
      <Text variant="figure" centered aria-live="polite">
        {figure}
      </Text>
      {Boolean(note) && (
        <Text variant="secondary" centered>
          {note}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: space.xxs, paddingVertical: space.section },
});
