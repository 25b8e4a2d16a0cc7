/** How long the handles of a deleted account stay unavailable. */
export const HANDLE_HOLD_DAYS = 30;
