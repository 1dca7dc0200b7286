export { useBinding } from './binding';
export * from './ChoiceBoxes';
export { FieldFrame, type FieldProps } from './FieldFrame';
export * from './SubmitButton';
export * from './TextBox';
export * from './useLeaveWarning';
export * from './useSchemaForm';
