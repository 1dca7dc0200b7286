import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { corner, measure, palette, space } from '@/constants';

import { Icon, Text } from '../common';

export interface FieldProps {
  label: string;
  help?: string;
  /** Says so beside the label. A date, time or number left blank is then null. */
  optional?: boolean;
  disabled?: boolean;
}

interface FieldFrameProps extends Partial<FieldProps> {
  error?: string;
  /** For the control's `aria-describedby`. */
  noteId?: string;
  children: ReactNode;
}

/** A control with its label above, and its error or help below. */
export function FieldFrame({
  label,
  help,
  optional,
  error,
  noteId,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      {Boolean(label) && (
        <View style={styles.labels}>
          <Text variant="label">{label}</Text>
          {optional && <Text variant="caption">{t('common.optional')}</Text>}
        </View>
      )}
      {children}
      {error ? (
        <View id={noteId} role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size={18} color="bad" />
          <Text variant="caption" color="bad">
            {error}
          </Text>
        </View>
      ) : (
        Boolean(help) && (
          <Text id={noteId} variant="caption">
            {help}
          </Text>
        )
      )}
    </View>
  );
}

export const fieldBox = StyleSheet.create({
  box: {
    alignItems: 'center',
    backgroundColor: palette.white,
    borderColor: palette.lineField,
    borderRadius: corner.field,
    borderWidth: 1,
    flexDirection: 'row',
    minHeight: measure.field,
  },
  focused: { borderColor: palette.deepBlue, boxShadow: `0 0 0 1px ${palette.deepBlue}` },
  invalid: { borderColor: palette.bad, boxShadow: `0 0 0 1px ${palette.bad}` },
  locked: { backgroundColor: palette.lineFaint, borderColor: palette.lineFirm },
});

const styles = StyleSheet.create({
  frame: { gap: space.xs },
  labels: { columnGap: space.xs, flexDirection: 'row', flexWrap: 'wrap' },
  error: { flexDirection: 'row', gap: space.xxs },
});
