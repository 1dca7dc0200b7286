export const openSystemSettings: (() => void) | null = null;
