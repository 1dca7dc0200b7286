/** A phone delivers a scheduled reminder whether the app runs or not. */
export const DELIVERS_WHEN_CLOSED = true;
