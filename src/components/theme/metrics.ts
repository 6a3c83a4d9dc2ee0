export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { control: 14, card: 20, hero: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const MAX_CONTENT_WIDTH = 640;

/** A centered column that stops growing on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACING.lg,
} as const;
