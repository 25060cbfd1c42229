import * as z from 'zod/mini';

import { ACTIONS } from '@/lib/content/actions/action-library';
import { GOAL_PRESETS } from '@/lib/content/goal-presets';
import { SOURCES } from '@/lib/content/sources';
import {
  CHECK_TYPES,
  DOMAINS,
  GOAL_PRESET_KEYS,
  GOAL_STATUSES,
  HEALTH_METRICS,
  INDEX_AREAS,
  LIMITATIONS,
  PALETTE_KEYS,
  SAFETY_TRIGGERS,
  SEXES,
  UNIT_SYSTEMS,
} from '@/lib/content/taxonomy';
import { WEEKDAY_INDEXES } from '@/lib/domain/calendar';
import { CHECK_VALUE_RULES } from '@/lib/domain/checks/check-rules';
import { isOneOf } from '@/lib/domain/collections';
import {
  ACTION_STATES,
  ASSESSMENT_STEPS,
  type CheckResult,
  COACH_ROLES,
  DECLINE_REASONS,
  type Goal,
  HEALTH_CONNECTION_STATES,
  PAUSE_CLEAR_REASONS,
  SCORE_KINDS,
} from '@/lib/domain/entities';
import { MAX_CUSTOM_DOMAIN_COUNT } from '@/lib/domain/goals/goal-rules';
import { isValidNumber } from '@/lib/domain/number-input';

import { savedDoctorSummarySchema } from './doctor-summary-schema';

const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

export function hasNoDuplicates(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

function createIntegerSchema(min: number, max: number): z.ZodMiniType<number> {
  return z.int().check(z.gte(min), z.lte(max));
}

function createNumberSchema(min: number, max: number): z.ZodMiniType<number> {
  return z.number().check(z.gte(min), z.lte(max));
}

/** An array of distinct members of `values`. */
function createSubsetSchema<Value extends string | number>(
  values: readonly Value[],
): z.ZodMiniType<Value[]> {
  return z.array(z.literal(values)).check(z.refine(hasNoDuplicates));
}

function hasValidDomains({ presetKey, linkedDomains }: Goal): boolean {
  if (linkedDomains.length === 0) return false;
  return presetKey === null
    ? linkedDomains.length <= MAX_CUSTOM_DOMAIN_COUNT
    : linkedDomains.every((domain) => domain in GOAL_PRESETS[presetKey].weights);
}

function hasValidValue({ type, value, unable }: CheckResult): boolean {
  return unable ? value === 0 : isValidNumber(value, CHECK_VALUE_RULES[type]);
}

const id = z.string().check(z.minLength(1));
const timestamp = createIntegerSchema(0, MAX_TIMESTAMP);
const localDate = z.iso.date();
const monday = localDate.check(z.refine((date) => new Date(date).getUTCDay() === 1));

export const profileSchema = z.object({
  id,
  birthYear: z.int(),
  sex: z.nullable(z.enum(SEXES)),
  heightCm: z.nullable(createNumberSchema(91, 244)),
  // The form's range in pounds converts to slightly more than its 25 to 300 kg.
  weightKg: z.nullable(createNumberSchema(24, 301)),
  units: z.enum(UNIT_SYSTEMS),
  disclaimerAcceptedAt: timestamp,
  createdAt: timestamp,
});

/** A backup is saved after setup, so the timestamps of setup are never null. */
export const settingsSchema = z.object({
  id: z.literal(1),
  paletteKey: z.enum(PALETTE_KEYS),
  disclaimerAcceptedAt: timestamp,
  goalsConfirmed: z.boolean(),
  setupCompletedAt: timestamp,
  healthConnection: z.enum(HEALTH_CONNECTION_STATES),
  limitations: z.nullable(createSubsetSchema(LIMITATIONS)),
  safetyAnsweredAt: z.nullable(timestamp),
  skippedAssessmentSteps: createSubsetSchema(ASSESSMENT_STEPS),
  assessmentCompletedAt: z.nullable(timestamp),
  spokenCuesEnabled: z.boolean(),
  reminder: z.nullable(
    z.object({
      weekday: z.literal(WEEKDAY_INDEXES),
      hour: createIntegerSchema(0, 23),
      minute: createIntegerSchema(0, 59),
    }),
  ),
  reminderOfferAnswered: z.boolean(),
  planWeekdays: createSubsetSchema(WEEKDAY_INDEXES).check(z.minLength(1)),
  trialScenarioKeys: z.nullable(z.array(z.string())),
  trialDoctorSummary: z.nullable(savedDoctorSummarySchema),
});

export const goalSchema = z
  .object({
    id,
    presetKey: z.nullable(z.enum(GOAL_PRESET_KEYS)),
    // Counts code points, as the table's CHECK constraint does.
    customTitle: z.nullable(z.string().check(z.regex(/^[^\0]{3,60}$/u))),
    targetAge: createIntegerSchema(41, 130),
    linkedDomains: createSubsetSchema(DOMAINS),
    order: z.int().check(z.nonnegative()),
    createdAt: timestamp,
    archived: z.boolean(),
  })
  .check(
    z.refine((goal) => (goal.presetKey === null) !== (goal.customTitle === null)),
    z.refine(hasValidDomains),
  );

export const checkResultSchema = z
  .object({
    id,
    type: z.enum(CHECK_TYPES),
    value: z.number(),
    valueRight: z.nullable(
      z.number().check(z.refine((value) => isValidNumber(value, CHECK_VALUE_RULES.singleLeg))),
    ),
    stagesPassed: z.nullable(z.int()),
    unable: z.boolean(),
    takenAt: timestamp,
  })
  .check(
    z.refine(hasValidValue),
    z.refine(
      (result) => result.stagesPassed === (result.type === 'balance4' ? result.value : null),
    ),
  );

export const checkInSchema = z.object({
  id,
  weekStart: monday,
  activityDays: createIntegerSchema(0, 7),
  strengthSessions: createIntegerSchema(0, 7),
  sleepQuality: createIntegerSchema(1, 5),
  social: createIntegerSchema(1, 5),
  mood: createIntegerSchema(1, 5),
  fall: z.boolean(),
  chestPain: z.boolean(),
  fainting: z.boolean(),
  suddenChange: z.boolean(),
  submittedAt: timestamp,
});

/** The id is derived from the unique columns. Any other id could collide with a later import. */
export const healthSampleSchema = z
  .object({
    id,
    metric: z.enum(HEALTH_METRICS),
    dayDate: localDate,
    value: z.number().check(z.positive()),
    importedAt: timestamp,
  })
  .check(z.refine((sample) => sample.id === `${sample.dayDate}:${sample.metric}`));

export const domainScoreSchema = z
  .object({
    id,
    weekStart: monday,
    kind: z.enum(SCORE_KINDS),
    domain: z.enum([...DOMAINS, ...INDEX_AREAS]),
    score: createIntegerSchema(0, 100),
    reasonKey: z.string(),
    computedAt: timestamp,
  })
  .check(
    z.refine(({ kind, domain }) =>
      isOneOf<string>(kind === 'ability' ? DOMAINS : INDEX_AREAS, domain),
    ),
    z.refine((row) => row.id === `${row.weekStart}:${row.kind}:${row.domain}`),
  );

export const trajectoryCellSchema = z.object({
  goalId: id,
  decadeStartAge: z.int(),
  status: z.enum(GOAL_STATUSES),
  reasonKey: z.enum(DOMAINS),
  computedAt: timestamp,
});

export const weeklyActionSchema = z.object({
  id,
  weekStart: monday,
  rank: createIntegerSchema(1, 3),
  actionKey: z.enum(ACTIONS.map(({ key }) => key)),
  goalId: id,
  state: z.enum(ACTION_STATES),
  declineReason: z.nullable(z.enum(DECLINE_REASONS)),
  loggedWeekdays: createSubsetSchema(WEEKDAY_INDEXES),
  isUserSelected: z.boolean(),
});

export const safetyPauseSchema = z
  .object({
    id,
    startedAt: timestamp,
    reportedDate: localDate,
    trigger: z.enum(SAFETY_TRIGGERS),
    clearedAt: z.nullable(timestamp),
    clearReason: z.nullable(z.enum(PAUSE_CLEAR_REASONS)),
  })
  .check(z.refine((pause) => (pause.clearedAt === null) === (pause.clearReason === null)));

export const coachMessageSchema = z.object({
  id,
  role: z.enum(COACH_ROLES),
  text: z.string(),
  createdAt: timestamp,
  weekStart: monday,
  countsTowardQuota: z.boolean(),
  sourceKey: z.nullable(z.enum(SOURCES.map(({ key }) => key))),
  nextStepKey: z.nullable(z.string()),
});
