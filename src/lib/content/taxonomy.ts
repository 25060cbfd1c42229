/** The closed sets of keys that bundled content, rules and the database share. */

export const DOMAINS = [
  'strength',
  'balance',
  'walking',
  'endurance',
  'recovery',
  'mind',
  'connection',
] as const;
export type Domain = (typeof DOMAINS)[number];

export const INDEX_AREAS = [
  'move',
  'heart',
  'recover',
  'mind',
  'connect',
  'protect',
  'live',
] as const;
export type IndexArea = (typeof INDEX_AREAS)[number];

export const CHECK_TYPES = ['chairStand', 'balance4', 'singleLeg', 'grip'] as const;
export type CheckType = (typeof CHECK_TYPES)[number];

export const CHECK_IN_METRICS = [
  'activityDays',
  'strengthSessions',
  'sleepQuality',
  'social',
  'mood',
] as const;
export type CheckInMetric = (typeof CHECK_IN_METRICS)[number];

export const HEALTH_METRICS = ['steps', 'walkSpeed', 'sleepMin', 'restingHr', 'flights'] as const;
export type HealthMetric = (typeof HEALTH_METRICS)[number];

/** Every input that has a score. */
export type NormMetric = CheckType | CheckInMetric | HealthMetric;

export const GOAL_PRESET_KEYS = [
  'walk',
  'stairs',
  'travel',
  'groceries',
  'floor',
  'grandchildren',
  'independence',
] as const;
export type GoalPresetKey = (typeof GOAL_PRESET_KEYS)[number];

export const GOAL_STATUSES = ['Strong', 'OnTrack', 'AtRisk'] as const;
export type GoalStatus = (typeof GOAL_STATUSES)[number];

export const SAFETY_TRIGGERS = ['fall', 'chestPain', 'fainting', 'suddenChange'] as const;
export type SafetyTrigger = (typeof SAFETY_TRIGGERS)[number];

/** Ordered from least to most demanding. */
export const SAFETY_LEVELS = [
  'nonExercise',
  'seated',
  'standingWithSupport',
  'moderate',
  'vigorous',
] as const;
export type SafetyLevel = (typeof SAFETY_LEVELS)[number];

export const JOINTS = ['knee', 'hip', 'back', 'shoulder'] as const;
export type Joint = (typeof JOINTS)[number];

export const LIMITATIONS = ['walkingAid', ...JOINTS] as const;
export type Limitation = (typeof LIMITATIONS)[number];

export const SEXES = ['female', 'male'] as const;
export type Sex = (typeof SEXES)[number] | null;

export const UNIT_SYSTEMS = ['imperial', 'metric'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const PALETTE_KEYS = ['sunrise', 'ocean', 'forest', 'daylight'] as const;
export type PaletteKey = (typeof PALETTE_KEYS)[number];

export const PRO_FEATURES = [
  'allDecades',
  'threeActions',
  'index',
  'healthTrends',
  'weeklyPlan',
  'scenario',
  'monthlyReport',
  'doctorPdf',
  'familyCard',
  'export',
  'unlimitedCoach',
] as const;
export type ProFeature = (typeof PRO_FEATURES)[number];
