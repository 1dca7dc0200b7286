import { type ReactElement, useState } from 'react';

import { errorCodeText } from '@/services/api';
import type { Parsed } from '@/utils/parse';

import { useBinding } from './binding';
import { FormTextBox, type TextFieldProps } from './TextField';

interface ParsedFieldProps<Value> extends TextFieldProps {
  parse: (typed: string) => Parsed<Value>;
  show: (value: Value) => string;
}

/** No schema takes it. Without it an ambiguous "1.000" would pass as the decimal 1. */
const UNREADABLE = '?';

/**
 * Holds what the text means, not the text. Text that can't be read goes into the form marked, so
 * that the schema refuses it, and the field then names the cause.
 */
export function ParsedField<Value>({
  parse,
  show,
  ...props
}: ParsedFieldProps<Value>): ReactElement {
  const { value, onChange, error } = useBinding<Value | string | null | undefined>();
  const [typed, setTyped] = useState<{ text: string; value: unknown; problem?: string }>();
  const [left, setLeft] = useState(false);
  const current = typed?.value === value ? typed : undefined;
  const blank = value === null || value === undefined || value === '';

  const change = (text: string): void => {
    const parsed = text.trim() ? parse(text) : undefined;
    const next = parsed ? (parsed.value ?? text + UNREADABLE) : props.optional ? null : '';
    setTyped({ text, value: next, problem: parsed?.error });
    setLeft(false);
    onChange(next);
  };

  return (
    <FormTextBox
      {...props}
      value={current?.text ?? (blank ? '' : show(value as Value))}
      error={current?.problem && (error || left) ? errorCodeText(current.problem) : error}
      onChange={change}
      onBlur={() => {
        setLeft(true);
        if (!current?.problem) setTyped(undefined);
      }}
    />
  );
}
