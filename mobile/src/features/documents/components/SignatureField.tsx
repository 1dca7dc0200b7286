import { drawSignature, type Strokes } from '@vetpractice/contract/documents';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton, Text } from '@/components/common';
import { FieldFrame, useBinding } from '@/components/form';
import { Column, Inline } from '@/components/layout';
import { corner, palette } from '@/constants';

import type { SignaturePadProps } from '../services/pen';
import { SignaturePad } from './SignaturePad';
import { SignaturePicture } from './SignaturePicture';

const PAD_HEIGHT = 170;

export function SignatureField({ onDrawing }: Pick<SignaturePadProps, 'onDrawing'>): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, error } = useBinding<Strokes>();
  // A fresh pad is an empty one, on either platform.
  const [attempt, setAttempt] = useState(0);
  // One from the draft is shown as a picture until it is cleared.
  const [kept, setKept] = useState(value.length > 0);
  const clear = (): void => {
    setKept(false);
    onChange([]);
    setAttempt(attempt + 1);
  };
  return (
    <Column gap="xs">
      <FieldFrame error={error}>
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
          aria-label={t(kept ? 'documents.yourSignature' : 'documents.signaturePad')}
          style={[styles.pad, kept && styles.kept, Boolean(error) && styles.invalid]}
        >
          {kept ? (
            <SignaturePicture {...drawSignature(value)} />
          ) : (
            <SignaturePad key={attempt} onChange={onChange} onDrawing={onDrawing} />
          )}
        </View>
      </FieldFrame>
      {/* Stays beside an error: whoever can't draw learns here what to do. */}
      <Text variant="caption">
        {t(kept ? 'documents.signatureKept' : 'documents.signatureHelp')}
      </Text>
    </Column>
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
  kept: { backgroundColor: palette.fill, justifyContent: 'center' },
  invalid: { borderColor: palette.bad },
});
