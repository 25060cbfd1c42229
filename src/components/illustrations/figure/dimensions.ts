export const CANVAS_WIDTH = 340;
export const CANVAS_HEIGHT = 180;

export const ARM_SEGMENT_LENGTHS = [24, 25] as const;
export const LEG_SEGMENT_LENGTHS = [34, 33] as const;
export const TORSO_LENGTH = 41;
export const NECK_HEIGHT = 48;

export const SEAT_HEIGHT = 34;
export const COUNTER_HEIGHT = 80;
export const BED_HEIGHT = 36;
export const STAIR_RISE = 14;
export const STAIR_RUN = 26;
/** Height of the handrail above the front edge of the first step's base. */
export const HANDRAIL_HEIGHT = 88;
