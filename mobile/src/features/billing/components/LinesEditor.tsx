import { useStore } from '@tanstack/react-form';
import { MAX_INVOICE_LINES } from '@vetpractice/contract/billing';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconButton, Section } from '@/components/common';
import { useFontScale } from '@/components/common/fontScale';
import type { SchemaForm } from '@/components/form';
import { Column, Inline, useIsWide } from '@/components/layout';
import { space } from '@/constants';

import { blankLine, type DraftValues } from '../services/draftValues';

const FIGURE_WIDTH = 76;
const PRICE_WIDTH = 130;

interface LinesEditorProps {
  form: SchemaForm<DraftValues>;
}

interface LineProps extends LinesEditorProps {
  index: number;
  only: boolean;
  /** It was just added, and takes the cursor. */
  fresh: boolean;
}

/** A card on a phone, and one row of fields on a PC. */
function Line({ form, index, only, fresh }: LineProps): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const scale = useFontScale();
  const figure = { flexGrow: 1, width: FIGURE_WIDTH * scale };
  const price = { flexGrow: 2, flexShrink: 1, width: PRICE_WIDTH * scale };
  const number = index + 1;
  const title = t('billing.form.line', { number });
  return (
    <View role="group" aria-label={title}>
      <Card variant="group" style={styles.card}>
        <Inline gap="lg" align="flex-start">
          <View style={wide ? styles.wideText : styles.text}>
            <form.AppField name={`lines[${index}].text`}>
              {(field) => <field.TextField autoFocus={fresh} label={t('billing.form.text')} />}
            </form.AppField>
          </View>
          <View style={figure}>
            <form.AppField name={`lines[${index}].qty`}>
              {(field) => <field.DecimalField label={t('billing.form.qty')} />}
            </form.AppField>
          </View>
          <View style={price}>
            <form.AppField name={`lines[${index}].unitCents`}>
              {(field) => <field.AmountField label={t('billing.form.price')} />}
            </form.AppField>
          </View>
          <View style={figure}>
            <form.AppField name={`lines[${index}].vatPct`}>
              {(field) => <field.DecimalField label={t('billing.form.vat')} />}
            </form.AppField>
          </View>
        </Inline>
        <Inline wrap={false}>
          <Column fill>
            <form.AppField name={`lines[${index}].discount`}>
              {(field) => <field.TickField label={t('billing.form.discount')} />}
            </form.AppField>
          </Column>
          {!only && (
            <IconButton
              icon="trash-outline"
              color="bad"
              label={t('billing.form.removeLine', { number })}
              onPress={() => void form.removeFieldValue('lines', index)}
            />
          )}
        </Inline>
      </Card>
    </View>
  );
}

export function LinesEditor({ form }: LinesEditorProps): ReactElement {
  const { t } = useTranslation();
  const count = useStore(form.store, (state) => state.values.lines.length);
  const [added, setAdded] = useState<number>();
  const addLine = (): void => {
    setAdded(count);
    form.pushFieldValue('lines', blankLine(form.store.state.values.lines.at(-1)?.vatPct));
  };
  return (
    <Section title={t('billing.facts.items')}>
      {Array.from({ length: count }, (_, index) => (
        <Line key={index} form={form} index={index} only={count === 1} fresh={index === added} />
      ))}
      <Button
        compact
        variant="secondary"
        icon="add"
        label={t('billing.form.addLine')}
        disabled={count >= MAX_INVOICE_LINES}
        onPress={addLine}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xxs, paddingBottom: space.xxs },
  text: { width: '100%' },
  wideText: { flexGrow: 20, width: 200 },
});
