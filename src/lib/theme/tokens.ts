export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export type SpacingToken = keyof typeof SPACING;

export const RADII = { control: 14, card: 20, sheet: 28, pill: 999 } as const;

export const MIN_TARGET_SIZE = 48;
export const MIN_BUTTON_HEIGHT = 56;

/** Critically damped, so that an element arrives without overshoot. */
export const SPRING_CONFIG = { duration: 320, dampingRatio: 1 } as const;
