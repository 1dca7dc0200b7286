import type { Strokes } from '@vetpractice/contract/documents';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton, Text } from '@/components/common';
import { FieldFrame, useBinding } from '@/components/form';
import { Inline } from '@/components/layout';
import { corner, palette } from '@/constants';

import type { SignaturePadProps } from '../services/pen';
import { SignaturePad } from './SignaturePad';

const PAD_HEIGHT = 170;

export function SignatureField({ onDrawing }: Pick<SignaturePadProps, 'onDrawing'>): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, error } = useBinding<Strokes>();
  // A fresh pad is an empty one, on either platform.
  const [attempt, setAttempt] = useState(0);
  const clear = (): void => {
    onChange([]);
    setAttempt(attempt + 1);
  };
  return (
    <FieldFrame help={t('documents.signatureHelp')} error={error}>
      <Inline justify="space-between">
        <Text variant="label">{t('documents.yourSignature')}</Text>
        <PillButton
          label={t('common.clearText')}
          accessibilityLabel={t('documents.clearSignature')}
          disabled={value.length === 0}
          onPress={clear}
        />
      </Inline>
      <View
        role="img"
        aria-label={t('documents.signaturePad')}
        style={[styles.pad, Boolean(error) && styles.invalid]}
      >
        <SignaturePad key={attempt} onChange={onChange} onDrawing={onDrawing} />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  pad: {
    borderColor: palette.lineField,
    borderRadius: corner.field,
    borderWidth: 1,
    height: PAD_HEIGHT,
    overflow: 'hidden',
  },
  invalid: { borderColor: palette.bad },
});
