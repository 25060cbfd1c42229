import type { ActionDefinition } from '@/lib/content/actions/action-definition';
import {
  CHECK_TYPES,
  type CheckType,
  type Limitation,
  SAFETY_LEVELS,
  type SafetyLevel,
} from '@/lib/content/taxonomy';
import type { Evaluation } from '@/lib/domain/scoring/evaluation';
import { TANDEM_STAGE_COUNT } from '@/lib/domain/scoring/score-measurement';
import type { UserRecords } from '@/lib/domain/user-records';

import type { SafetyStatus } from './safety-status';

export interface Eligibility {
  maxSafetyLevel: SafetyLevel;
  limitations: Limitation[];
}

export type CheckRestriction = 'paused' | 'needsDoctor' | 'needsTandemStage';

/**
 * A failed check restricts exercise until it is retaken, however old it is. A passed check opens a
 * level only while it is in use for scoring. An "unable" result has the value 0, so it is a failure.
 */
function getMaxSafetyLevel(
  { latestCheckResults, settings }: UserRecords,
  { inputs, domains }: Evaluation,
  safety: SafetyStatus,
): SafetyLevel {
  if (safety.isPaused || !safety.hasAnsweredQuestions) return 'nonExercise';

  const { chairStand, balance4 } = latestCheckResults;
  if (chairStand?.value === 0 || (balance4 && balance4.value < 2)) return 'seated';

  const stageCount = inputs.balance4?.value ?? 0;
  const allowsModerate =
    stageCount >= TANDEM_STAGE_COUNT &&
    !settings.limitations?.includes('walkingAid') &&
    !safety.isReturningGradually &&
    !safety.needsDoctorConfirmation;
  if (!allowsModerate) return 'standingWithSupport';

  const allowsVigorous =
    stageCount === 4 &&
    (domains.strength ?? 0) >= 50 &&
    (inputs.activityDays?.value ?? 0) >= 3 &&
    safety.recentEvents.length === 0 &&
    !CHECK_TYPES.some((type) => latestCheckResults[type]?.unable);
  return allowsVigorous ? 'vigorous' : 'moderate';
}

export function getEligibility(
  records: UserRecords,
  evaluation: Evaluation,
  safety: SafetyStatus,
): Eligibility {
  return {
    maxSafetyLevel: getMaxSafetyLevel(records, evaluation, safety),
    limitations: records.settings.limitations ?? [],
  };
}

/** The one decision of whether any surface may offer `action`. */
export function isActionAllowed(
  action: ActionDefinition,
  { maxSafetyLevel, limitations }: Eligibility,
): boolean {
  return (
    SAFETY_LEVELS.indexOf(action.safetyLevel) <= SAFETY_LEVELS.indexOf(maxSafetyLevel) &&
    !action.contraindicatedJoints.some((joint) => limitations.includes(joint))
  );
}

/** Returns why the check of `type` is closed, or null when it is open. */
export function getCheckRestriction(
  type: CheckType,
  { latestCheckResults }: Pick<UserRecords, 'latestCheckResults'>,
  safety: SafetyStatus,
): CheckRestriction | null {
  if (safety.isPaused) return 'paused';
  if (safety.needsDoctorConfirmation) return 'needsDoctor';
  const { balance4 } = latestCheckResults;
  return type === 'singleLeg' && balance4 && balance4.value < TANDEM_STAGE_COUNT
    ? 'needsTandemStage'
    : null;
}
