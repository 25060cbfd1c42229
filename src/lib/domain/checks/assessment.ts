import { ASSESSMENT_STEPS, type AssessmentStep } from '@/lib/domain/entities';
import { getCheckRestriction } from '@/lib/domain/safety/eligibility';
import type { UserStatus } from '@/lib/domain/user-status';

export type AssessmentStepState = 'done' | 'skipped' | 'closed' | 'pending';

type AssessmentInput = Pick<UserStatus, 'records' | 'safety'>;

function isStepDone(step: AssessmentStep, { records }: AssessmentInput): boolean {
  if (step === 'limitations') return records.settings.limitations !== null;
  if (step === 'checkIn') return records.checkIns.length > 0;
  return records.latestCheckResults[step] !== undefined;
}

/** Derives the state from the stored results, so a step done outside the assessment counts too. */
export function getAssessmentStepState(
  step: AssessmentStep,
  input: AssessmentInput,
): AssessmentStepState {
  if (isStepDone(step, input)) return 'done';
  const isCheck = step === 'chairStand' || step === 'balance4';
  if (isCheck && getCheckRestriction(step, input.records, input.safety)) return 'closed';
  return input.records.settings.skippedAssessmentSteps.includes(step) ? 'skipped' : 'pending';
}

/** Returns null when only the results screen is left. */
export function findNextAssessmentStep(input: AssessmentInput): AssessmentStep | null {
  return ASSESSMENT_STEPS.find((step) => getAssessmentStepState(step, input) === 'pending') ?? null;
}
