export const DELIVERS_WHEN_CLOSED = false;
