import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, measure, palette, space, type Tone } from '@/constants';

import { Icon, IconDisc, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCramped } from './useIsCramped';

interface RowProps {
  title: string;
  subtitle?: string;
  /** Shown on a disc of `tone`. */
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** A time, amount or pill before the chevron. */
  trailing?: ReactNode;
  /** A switch, tick box or button. It sits outside the pressable part and replaces the chevron. */
  control?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  control,
  onPress,
  disabled,
}: RowProps): ReactElement {
  const Frame = onPress ? Touchable : View;
  const roomy = !useIsCramped();
  return (
    <View style={styles.row}>
      <Frame {...(onPress && { onPress, disabled })} style={[styles.row, styles.face]}>
        {roomy && (leading ?? (icon && <IconDisc name={icon} tone={tone} />))}
        <View style={styles.content}>
          <View style={[styles.words, !roomy && styles.wholeLine]}>
            <Text variant="rowTitle">{title}</Text>
            {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
          </View>
          {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
        </View>
        {onPress && !control && <Icon name="chevron-forward" size={18} color="grey" />}
      </Frame>
      {control}
    </View>
  );
}

/** A fact: a grey label and its value. Shows nothing without a value. */
export function DetailRow({
  label,
  value,
}: {
  label: string;
  value: string | null | undefined;
}): ReactElement | null {
  if (!value) return null;
  return (
    <View style={styles.detail}>
      <Text variant="secondary">{label}</Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

/** Rows in an outlined card, with rules between them. */
export function RowGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.titled}>
      {Boolean(title) && (
        <Text variant="label" color="grey" heading={2}>
          {title}
        </Text>
      )}
      <View style={styles.group}>
        {Children.toArray(children).flatMap((row, index) =>
          index === 0 ? [row] : [<Divider key={index} />, row],
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: space.lg },
  // Reaches past its content, so that the focus ring stands clear of it.
  face: {
    borderRadius: corner.field,
    flex: 1,
    marginHorizontal: -space.sm,
    minHeight: measure.target,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
  },
  content: {
    alignItems: 'center',
    columnGap: space.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  words: { flexBasis: 110, flexGrow: 1, flexShrink: 1 },
  wholeLine: { flexBasis: '100%' },
  trailing: { maxWidth: '100%' },
  detail: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: space.block,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: measure.target,
    paddingVertical: space.sm,
  },
  divider: { backgroundColor: palette.lineFaint, height: 1 },
  titled: { gap: space.sm },
  group: {
    backgroundColor: palette.white,
    borderColor: palette.lineFirm,
    borderRadius: corner.group,
    borderWidth: 1,
    paddingHorizontal: space.block,
    paddingVertical: space.xxs,
  },
});
