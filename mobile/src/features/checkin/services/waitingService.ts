/** iOS and browsers suspend an app that leaves the screen, so the owner has to keep it open. */
export const WAITS_IN_BACKGROUND: boolean = false;
