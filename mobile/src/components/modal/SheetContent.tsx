import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { space } from '@/constants';

import { IconButton, Text } from '../common';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Keeps the full height and leaves scrolling to the content: for a search and its list. */
  tall?: boolean;
  children: ReactNode;
}

export function SheetContent({ title, onClose, tall, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.content, tall && styles.fill]}>
      <View style={styles.head}>
        <Text variant="pageTitle" heading={2}>
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {children}
    </View>
  );
}

/** A tap beside the sheet closes it. */
export function Outside({ onClose }: Pick<SheetProps, 'onClose'>): ReactElement {
  return <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.outside} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: space.block, paddingBottom: space.gutter, paddingHorizontal: space.gutter },
  head: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginRight: -space.md,
  },
  outside: { ...StyleSheet.absoluteFillObject, cursor: 'auto' },
});
