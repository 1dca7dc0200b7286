import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/constants';

import type { ChooserProps } from './choice';
import { Chip } from './Pills';

/** One choice among chips, which wrap or, as a page's filter, scroll sideways. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  scrolls,
}: ChooserProps<Value> & { scrolls?: boolean }): ReactElement {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, !scrolls && styles.wrapped]}>
      {options.map((option, index) => (
        <Chip
          key={index}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: space.sm, flexDirection: 'row' },
  wrapped: { flexWrap: 'wrap' },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  stripContent: { paddingHorizontal: space.gutter },
});
