import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  unique,
} from 'drizzle-orm/sqlite-core';

import {
  CHECK_TYPES,
  type Domain,
  GOAL_PRESET_KEYS,
  GOAL_STATUSES,
  HEALTH_METRICS,
  type IndexArea,
  type Limitation,
  PALETTE_KEYS,
  SAFETY_TRIGGERS,
  SEXES,
  UNIT_SYSTEMS,
} from '@/lib/content/taxonomy';
import type { WeekdayIndex } from '@/lib/domain/calendar';
import {
  ACTION_STATES,
  type AssessmentStep,
  COACH_ROLES,
  DECLINE_REASONS,
  HEALTH_CONNECTION_STATES,
  PAUSE_CLEAR_REASONS,
  type ReminderSchedule,
  SCORE_KINDS,
} from '@/lib/domain/entities';
import type { SavedDoctorSummary } from '@/lib/domain/reports/doctor-summary-model';

import { checkEnum, checkRange } from './constraints';

export const userProfiles = sqliteTable(
  'user_profiles',
  {
    id: text('id').primaryKey(),
    birthYear: integer('birth_year').notNull(),
    sex: text('sex', { enum: SEXES }),
    heightCm: real('height_cm'),
    weightKg: real('weight_kg'),
    units: text('units', { enum: UNIT_SYSTEMS }).notNull(),
    disclaimerAcceptedAt: integer('disclaimer_accepted_at').notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [
    checkRange(table.birthYear, 1920, 9999),
    checkEnum(table.sex),
    checkEnum(table.units),
  ],
);

/** At most one row, whose id is 1. */
export const settings = sqliteTable(
  'settings',
  {
    id: integer('id').primaryKey(),
    paletteKey: text('palette_key', { enum: PALETTE_KEYS }).notNull(),
    disclaimerAcceptedAt: integer('disclaimer_accepted_at'),
    goalsConfirmed: integer('goals_confirmed', { mode: 'boolean' }).notNull(),
    setupCompletedAt: integer('setup_completed_at'),
    healthConnection: text('health_connection', { enum: HEALTH_CONNECTION_STATES }).notNull(),
    limitations: text('limitations', { mode: 'json' }).$type<Limitation[]>(),
    safetyAnsweredAt: integer('safety_answered_at'),
    skippedAssessmentSteps: text('skipped_assessment_steps', { mode: 'json' })
      .$type<AssessmentStep[]>()
      .notNull(),
    assessmentCompletedAt: integer('assessment_completed_at'),
    spokenCuesEnabled: integer('spoken_cues_enabled', { mode: 'boolean' }).notNull(),
    reminder: text('reminder', { mode: 'json' }).$type<ReminderSchedule>(),
    reminderOfferAnswered: integer('reminder_offer_answered', { mode: 'boolean' }).notNull(),
    planWeekdays: text('plan_weekdays', { mode: 'json' }).$type<WeekdayIndex[]>().notNull(),
    trialScenarioKeys: text('trial_scenario_keys', { mode: 'json' }).$type<string[]>(),
    trialDoctorSummary: text('trial_doctor_summary', { mode: 'json' }).$type<SavedDoctorSummary>(),
  },
  (table) => [
    checkRange(table.id, 1, 1),
    checkEnum(table.paletteKey),
    checkEnum(table.healthConnection),
  ],
);

export const goals = sqliteTable(
  'goals',
  {
    id: text('id').primaryKey(),
    presetKey: text('preset_key', { enum: GOAL_PRESET_KEYS }),
    customTitle: text('custom_title'),
    targetAge: integer('target_age').notNull(),
    linkedDomains: text('linked_domains', { mode: 'json' }).$type<Domain[]>().notNull(),
    order: integer('order').notNull(),
    createdAt: integer('created_at').notNull(),
    archived: integer('archived', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    checkEnum(table.presetKey),
    checkRange(table.targetAge, 41, 130),
    check('preset_or_custom', sql`(${table.presetKey} IS NULL) <> (${table.customTitle} IS NULL)`),
    check('custom_title_length', sql`length(${table.customTitle}) BETWEEN 3 AND 60`),
  ],
);

export const checkResults = sqliteTable(
  'check_results',
  {
    id: text('id').primaryKey(),
    type: text('type', { enum: CHECK_TYPES }).notNull(),
    value: real('value').notNull(),
    valueRight: real('value_right'),
    stagesPassed: integer('stages_passed'),
    unable: integer('unable', { mode: 'boolean' }).notNull(),
    takenAt: integer('taken_at').notNull(),
  },
  (table) => [
    checkEnum(table.type),
    checkRange(table.value, 0, 90),
    checkRange(table.valueRight, 0, 60),
    checkRange(table.stagesPassed, 0, 4),
    index('check_results_taken_at').on(table.takenAt),
    index('check_results_type').on(table.type),
  ],
);

export const checkIns = sqliteTable(
  'check_ins',
  {
    id: text('id').primaryKey(),
    weekStart: text('week_start').notNull().unique(),
    activityDays: integer('activity_days').notNull(),
    strengthSessions: integer('strength_sessions').notNull(),
    sleepQuality: integer('sleep_quality').notNull(),
    social: integer('social').notNull(),
    mood: integer('mood').notNull(),
    fall: integer('fall', { mode: 'boolean' }).notNull(),
    chestPain: integer('chest_pain', { mode: 'boolean' }).notNull(),
    fainting: integer('fainting', { mode: 'boolean' }).notNull(),
    suddenChange: integer('sudden_change', { mode: 'boolean' }).notNull(),
    submittedAt: integer('submitted_at').notNull(),
  },
  (table) => [
    checkRange(table.activityDays, 0, 7),
    checkRange(table.strengthSessions, 0, 7),
    checkRange(table.sleepQuality, 1, 5),
    checkRange(table.social, 1, 5),
    checkRange(table.mood, 1, 5),
  ],
);

export const healthSamples = sqliteTable(
  'health_samples',
  {
    id: text('id').primaryKey(),
    metric: text('metric', { enum: HEALTH_METRICS }).notNull(),
    dayDate: text('day_date').notNull(),
    value: real('value').notNull(),
    importedAt: integer('imported_at').notNull(),
  },
  (table) => [
    checkEnum(table.metric),
    check('value_positive', sql`${table.value} > 0`),
    unique().on(table.dayDate, table.metric),
  ],
);

export const domainScores = sqliteTable(
  'domain_scores',
  {
    id: text('id').primaryKey(),
    weekStart: text('week_start').notNull(),
    kind: text('kind', { enum: SCORE_KINDS }).notNull(),
    domain: text('domain').$type<Domain | IndexArea>().notNull(),
    score: integer('score').notNull(),
    reasonKey: text('reason_key').notNull(),
    computedAt: integer('computed_at').notNull(),
  },
  (table) => [
    checkEnum(table.kind),
    checkRange(table.score, 0, 100),
    unique().on(table.weekStart, table.kind, table.domain),
  ],
);

export const trajectoryCells = sqliteTable(
  'trajectory_cells',
  {
    goalId: text('goal_id')
      .notNull()
      .references(() => goals.id, { onDelete: 'cascade' }),
    decadeStartAge: integer('decade_start_age').notNull(),
    status: text('status', { enum: GOAL_STATUSES }).notNull(),
    reasonKey: text('reason_key').notNull(),
    computedAt: integer('computed_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.goalId, table.decadeStartAge] }),
    checkEnum(table.status),
  ],
);

export const weeklyActions = sqliteTable(
  'weekly_actions',
  {
    id: text('id').primaryKey(),
    weekStart: text('week_start').notNull(),
    rank: integer('rank').notNull(),
    actionKey: text('action_key').notNull(),
    goalId: text('goal_id')
      .notNull()
      .references(() => goals.id, { onDelete: 'cascade' }),
    state: text('state', { enum: ACTION_STATES }).notNull(),
    declineReason: text('decline_reason', { enum: DECLINE_REASONS }),
    loggedWeekdays: text('logged_weekdays', { mode: 'json' }).$type<WeekdayIndex[]>().notNull(),
    isUserSelected: integer('is_user_selected', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    checkRange(table.rank, 1, 3),
    checkEnum(table.state),
    checkEnum(table.declineReason),
    unique().on(table.weekStart, table.actionKey),
  ],
);

export const safetyPauses = sqliteTable(
  'safety_pauses',
  {
    id: text('id').primaryKey(),
    startedAt: integer('started_at').notNull(),
    reportedDate: text('reported_date').notNull(),
    trigger: text('trigger', { enum: SAFETY_TRIGGERS }).notNull(),
    clearedAt: integer('cleared_at'),
    clearReason: text('clear_reason', { enum: PAUSE_CLEAR_REASONS }),
  },
  (table) => [
    checkEnum(table.trigger),
    checkEnum(table.clearReason),
    check(
      'cleared_with_reason',
      sql`(${table.clearedAt} IS NULL) = (${table.clearReason} IS NULL)`,
    ),
  ],
);

export const coachMessages = sqliteTable(
  'coach_messages',
  {
    id: text('id').primaryKey(),
    role: text('role', { enum: COACH_ROLES }).notNull(),
    text: text('text').notNull(),
    createdAt: integer('created_at').notNull(),
    weekStart: text('week_start').notNull(),
    countsTowardQuota: integer('counts_toward_quota', { mode: 'boolean' }).notNull(),
    sourceKey: text('source_key'),
    nextStepKey: text('next_step_key'),
  },
  (table) => [checkEnum(table.role), index('coach_messages_week_start').on(table.weekStart)],
);
