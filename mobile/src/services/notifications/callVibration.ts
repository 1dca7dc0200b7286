/** Milliseconds: a pause, then buzzes and pauses in turn. */
export const CALL_VIBRATION = [0, 500, 200, 500, 200, 900];
