import type {
  CheckType,
  Domain,
  GoalStatus,
  Limitation,
  NormMetric,
  SafetyTrigger,
} from './taxonomy';

export const DOMAIN_LABELS: Record<Domain, string> = {
  strength: 'Strength',
  balance: 'Balance',
  walking: 'Walking',
  endurance: 'Endurance',
  recovery: 'Recovery',
  mind: 'Mind',
  connection: 'Connection',
};

export const STATUS_LABELS: Record<GoalStatus, string> = {
  Strong: 'Strong',
  OnTrack: 'On Track',
  AtRisk: 'At Risk',
};

export const CHECK_LABELS: Record<CheckType, string> = {
  chairStand: 'Chair stand',
  balance4: 'Four-stage balance',
  singleLeg: 'Single-leg stand',
  grip: 'Grip strength',
};

export const NO_DATA_LABEL = 'Not enough data';

export const LOCKED_LABEL = 'Locked, part of Spryway Pro';

export const WELLNESS_NOTICE =
  'General wellness, not medical advice. See your doctor before starting new exercise.';

export const METRIC_LABELS: Record<NormMetric, string> = {
  ...CHECK_LABELS,
  activityDays: 'Active days',
  strengthSessions: 'Strength sessions',
  sleepQuality: 'Sleep quality',
  social: 'Social contact',
  mood: 'Mood',
  steps: 'Daily steps',
  walkSpeed: 'Walking speed',
  sleepMin: 'Time asleep',
  restingHr: 'Resting heart rate',
  flights: 'Flights climbed',
};

/** Noun phrases that complete "You told us about ...". */
export const SAFETY_TRIGGER_LABELS: Record<SafetyTrigger, string> = {
  fall: 'a fall',
  chestPain: 'chest pain',
  fainting: 'fainting',
  suddenChange: 'a sudden change in how you feel',
};

export const LIMITATION_LABELS: Record<Limitation, string> = {
  walkingAid: 'Cane or walker',
  knee: 'Knee pain',
  hip: 'Hip pain',
  back: 'Back pain',
  shoulder: 'Shoulder pain',
};
