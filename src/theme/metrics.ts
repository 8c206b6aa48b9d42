/** Sizes in points. */
export const TOUCH_TARGET_SIZE = 48;
export const SCREEN_PADDING = 12;
export const CONTROL_GAP = 8;
export const CARD_PADDING = 14;
export const CARD_RADIUS = 14;
const MAX_CONTENT_WIDTH = 640;

/** Centres content, and keeps it to a readable width on a tablet. */
export const CONTENT_COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
