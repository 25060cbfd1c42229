import type {
  CheckInMetric,
  CheckType,
  Domain,
  GoalPresetKey,
  HealthMetric,
  IndexArea,
  Limitation,
  PaletteKey,
  SafetyTrigger,
  Sex,
  UnitSystem,
} from '@/lib/content/taxonomy';

import type { LocalDate, Timestamp, WeekdayIndex } from './calendar';
import type { SavedDoctorSummary } from './reports/doctor-summary-model';

export interface UserProfile {
  id: string;
  birthYear: number;
  sex: Sex;
  heightCm: number | null;
  weightKg: number | null;
  units: UnitSystem;
  disclaimerAcceptedAt: Timestamp;
  createdAt: Timestamp;
}

export interface Goal {
  id: string;
  /** Exactly one of `presetKey` and `customTitle` is set. */
  presetKey: GoalPresetKey | null;
  customTitle: string | null;
  targetAge: number;
  linkedDomains: Domain[];
  order: number;
  createdAt: Timestamp;
  archived: boolean;
}

export interface CheckResult {
  id: string;
  type: CheckType;
  /** chairStand: stands. balance4: stages passed. singleLeg: seconds on the left leg. grip: kg. */
  value: number;
  /** singleLeg only: seconds on the right leg. */
  valueRight: number | null;
  /** balance4 only. */
  stagesPassed: number | null;
  /** The user chose "I can't do this safely": `value` is 0 and the result has no score. */
  unable: boolean;
  takenAt: Timestamp;
}

export type SafetyAnswers = Record<SafetyTrigger, boolean>;
export type CheckInAnswers = Record<CheckInMetric, number> & SafetyAnswers;

export interface CheckIn extends CheckInAnswers {
  id: string;
  weekStart: LocalDate;
  submittedAt: Timestamp;
}

export interface HealthSample {
  id: string;
  metric: HealthMetric;
  dayDate: LocalDate;
  /** steps and flights: count. walkSpeed: m/s. sleepMin: minutes. restingHr: bpm. */
  value: number;
  importedAt: Timestamp;
}

export type DailyHealthValue = Pick<HealthSample, 'metric' | 'dayDate' | 'value'>;

export const SCORE_KINDS = ['ability', 'index'] as const;

/** The last score computed in one week for an ability domain or an index area. */
export interface DomainScore {
  id: string;
  weekStart: LocalDate;
  kind: (typeof SCORE_KINDS)[number];
  domain: Domain | IndexArea;
  score: number;
  /** For an ability, the metric with the lowest score. For an index area, the area. */
  reasonKey: string;
  computedAt: Timestamp;
}

export const ACTION_STATES = ['suggested', 'done', 'declined', 'paused'] as const;
export type ActionState = (typeof ACTION_STATES)[number];

export const DECLINE_REASONS = ['tooHard', 'tooEasy', 'pain', 'noTime', 'notInterested'] as const;
export type DeclineReason = (typeof DECLINE_REASONS)[number];

export interface WeeklyAction {
  id: string;
  weekStart: LocalDate;
  rank: number;
  actionKey: string;
  goalId: string;
  state: ActionState;
  declineReason: DeclineReason | null;
  /** The days of the week on which the user logged the action, ascending. */
  loggedWeekdays: WeekdayIndex[];
  /** The user chose the action from a scenario, so recomputing keeps it. */
  isUserSelected: boolean;
}

export const PAUSE_CLEAR_REASONS = ['spokeToDoctor', 'feelWell', 'mistake'] as const;
export type PauseClearReason = (typeof PAUSE_CLEAR_REASONS)[number];

/** One reported safety event. Exercise is paused while any event has no `clearedAt`. */
export interface SafetyPause {
  id: string;
  startedAt: Timestamp;
  /** The local date of the report, which does not change with the time zone. */
  reportedDate: LocalDate;
  trigger: SafetyTrigger;
  clearedAt: Timestamp | null;
  clearReason: PauseClearReason | null;
}

export const COACH_ROLES = ['user', 'coach'] as const;

export interface CoachMessage {
  id: string;
  role: (typeof COACH_ROLES)[number];
  text: string;
  createdAt: Timestamp;
  weekStart: LocalDate;
  /** False for coach replies and for urgent user messages. */
  countsTowardQuota: boolean;
  sourceKey: string | null;
  /** Identifies the next step that a coach reply links to. */
  nextStepKey: string | null;
}

export const HEALTH_CONNECTION_STATES = ['disconnected', 'connected', 'denied'] as const;
export type HealthConnectionState = (typeof HEALTH_CONNECTION_STATES)[number];

export const ASSESSMENT_STEPS = ['limitations', 'checkIn', 'chairStand', 'balance4'] as const;
export type AssessmentStep = (typeof ASSESSMENT_STEPS)[number];

export interface ReminderSchedule {
  weekday: WeekdayIndex;
  hour: number;
  minute: number;
}

export interface Settings {
  paletteKey: PaletteKey;
  /** Set on Welcome, before a profile exists to hold it. */
  disclaimerAcceptedAt: Timestamp | null;
  /** The user has continued past the goal picker, so setup resumes at its last step. */
  goalsConfirmed: boolean;
  setupCompletedAt: Timestamp | null;
  healthConnection: HealthConnectionState;
  /** Null until the user has answered the limitations question. */
  limitations: Limitation[] | null;
  /** When the four safety questions were last answered, on any screen. */
  safetyAnsweredAt: Timestamp | null;
  skippedAssessmentSteps: AssessmentStep[];
  assessmentCompletedAt: Timestamp | null;
  spokenCuesEnabled: boolean;
  reminder: ReminderSchedule | null;
  reminderOfferAnswered: boolean;
  /** The days that the weekly plan may use. */
  planWeekdays: WeekdayIndex[];
  /** The behavior changes of the free scenario, kept so that its result can be opened again. */
  trialScenarioKeys: string[] | null;
  /** The free doctor summary, kept so that it can be shared again. */
  trialDoctorSummary: SavedDoctorSummary | null;
}

export const PLAN_IDS = ['monthly', 'yearly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export interface Entitlement {
  isPro: boolean;
  plan: PlanId | null;
  expiresAt: Timestamp | null;
  scenarioTrialUsed: boolean;
  doctorPdfTrialUsed: boolean;
  lastVerifiedAt: Timestamp | null;
}
