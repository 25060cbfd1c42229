import type { CheckType, Domain, GoalStatus } from './taxonomy';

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

export const WELLNESS_NOTICE =
  'General wellness, not medical advice. See your doctor before starting new exercise.';
