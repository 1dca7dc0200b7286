import { createFormHookContexts, useStore } from '@tanstack/react-form';
import { create } from 'zustand';

export const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

/**
 * The server's complaints about the values last sent. They are kept apart from the form's own
 * errors, which would block sending again.
 */
export const useRefusal = create<{ values?: unknown; texts: Record<string, string> }>(() => ({
  texts: {},
}));

/** How to put the cursor in a field, for those that have one. */
export const focusers = new WeakMap<object, () => void>();

export interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** For a field component: the value and error of the `form.AppField` around it. */
export function useBinding<Value>(): Binding<Value> {
  const field = useFieldContext<Value>();
  const { values, texts } = useRefusal();
  const value = useStore(field.store, (state) => state.value);
  const own = useStore(field.store, (state) => state.meta.errors[0] as string | undefined);
  const refused = useStore(field.form.store, (state) => state.values === values);
  return {
    value,
    onChange: field.handleChange,
    error: own ?? (refused ? texts[field.name.replace(/\[(\d+)]/g, '.$1')] : undefined),
  };
}
