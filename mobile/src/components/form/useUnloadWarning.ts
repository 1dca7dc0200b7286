/** Only a browser tab can be closed or reloaded under a form. */
export function useUnloadWarning(_unsaved: boolean): void {}
