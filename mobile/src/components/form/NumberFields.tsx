import type { ReactElement } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { parseCents, type Parsed, parseDecimal } from '@/utils/parse';

import { Text } from '../common';
import { ParsedField } from './ParsedField';
import type { TextFieldProps } from './TextField';

/** Holds a number; whole, unless its `kind` is `decimal`. */
export function NumberField(props: TextFieldProps): ReactElement {
  const { language, decimal } = useFormat();
  const parse = (typed: string): Parsed<number> => {
    const parsed = parseDecimal(typed, language);
    return parsed.error === undefined ? { value: Number(parsed.value) } : parsed;
  };
  return <ParsedField kind="digits" parse={parse} show={decimal} {...props} />;
}

/** Holds an exact decimal as a string, such as "2.5". */
export function DecimalField(props: TextFieldProps): ReactElement {
  const { language, decimal } = useFormat();
  return (
    <ParsedField
      kind="decimal"
      parse={(typed) => parseDecimal(typed, language)}
      show={decimal}
      {...props}
    />
  );
}

/** Takes euros and holds cents. */
export function AmountField(props: TextFieldProps): ReactElement {
  const { language, amount } = useFormat();
  return (
    <ParsedField
      kind="decimal"
      parse={(typed) => parseCents(typed, language)}
      show={amount}
      suffix={<Text color="grey">€</Text>}
      {...props}
    />
  );
}
