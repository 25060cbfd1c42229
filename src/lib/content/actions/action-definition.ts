import type { Domain, Joint, SafetyLevel } from '@/lib/content/taxonomy';

export type DifficultyLevel = 1 | 2 | 3;

/** The action that takes rank 1 during a safety pause. It is never ranked otherwise. */
export const DOCTOR_ACTION_KEY = 'talk-to-doctor';

export interface ActionDefinition {
  key: string;
  title: string;
  /** The action is ranked under its first domain. */
  domains: [Domain, ...Domain[]];
  safetyLevel: SafetyLevel;
  /** Shared by the three levels of one exercise. Null for an action without levels. */
  progressionKey: string | null;
  difficultyLevel: DifficultyLevel | null;
  contraindicatedJoints: Joint[];
  /** Strength work needs a rest day between sessions. */
  isStrengthWork: boolean;
  daysPerWeek: number;
  minutes: number;
  /** Weeks before a completed one-time task, such as an eye check, is offered again. */
  repeatIntervalWeeks: number | null;
  steps: string[];
  easierOption: string;
  whenToStop: string;
  /** One sentence for the user that claims no more than the finding of `sourceKey`. */
  benefit: string;
  sourceKey: string;
}

export function isExercise(action: ActionDefinition): boolean {
  return action.safetyLevel !== 'nonExercise';
}

/** Returns the key that all levels of one progression share, or `key` for an action without levels. */
export function getActionGroupKey(action: ActionDefinition): string {
  return action.progressionKey ?? action.key;
}
