import type { Domain, ProFeature } from '@/lib/content/taxonomy';
import type { InputStep } from '@/lib/domain/input-steps';
import type { UserState } from '@/lib/domain/user-status';

/** The input of every answer template. */
export interface CoachContext extends UserState {
  access: Record<ProFeature, boolean>;
  now: Date;
}

export const SCREEN_STEP_KEYS = [
  'abilities',
  'checks',
  'doctorSummary',
  'emergencySigns',
  'limitations',
  'trajectory',
  'trends',
  'weeklySummary',
] as const;
export type ScreenStepKey = (typeof SCREEN_STEP_KEYS)[number];

export type Urgency = 'medical' | 'selfHarm';

/** Stored in `CoachMessage.nextStepKey`, so a renamed key removes the link from earlier replies. */
export type NextStepKey =
  InputStep | ScreenStepKey | `action:${string}` | `ability:${Domain}` | `urgent:${Urgency}`;

export interface CoachAnswer {
  text: string;
  sourceKey: string | null;
  nextStepKey: NextStepKey;
}

export interface CoachQuestion {
  text: string | ((context: CoachContext) => string);
  /** Matched against normalized typed text. Each pattern that matches adds one point. */
  patterns: RegExp[];
  /** Defaults to true. `getAnswer` must handle every context, because typed text can match it. */
  isOffered?: (context: CoachContext) => boolean;
  getAnswer: (context: CoachContext) => CoachAnswer;
}
