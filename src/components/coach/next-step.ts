import { getInputStepPath } from '@/components/ui/navigation';
import { ACTIONS } from '@/lib/content/actions/action-library';
import { CHECK_TYPES, DOMAINS } from '@/lib/content/taxonomy';
import { SCREEN_STEP_KEYS, type ScreenStepKey } from '@/lib/domain/coach/coach-types';
import { isOneOf } from '@/lib/domain/collections';
import { getInputStepLabel, type InputStep } from '@/lib/domain/input-steps';
import { getCheckRestriction, isActionAllowed } from '@/lib/domain/safety/eligibility';
import type { UserStatus } from '@/lib/domain/user-status';

interface NextStep {
  label: string;
  path: string;
}

const SCREEN_STEPS: Record<ScreenStepKey, NextStep> = {
  abilities: { label: 'See your abilities', path: '/abilities' },
  checks: { label: 'See your checks', path: '/checks' },
  doctorSummary: { label: 'Make a doctor summary', path: '/report/doctor' },
  emergencySigns: { label: 'See the emergency signs', path: '/safety/emergency' },
  limitations: { label: 'Update what limits you', path: '/limitations' },
  trajectory: { label: 'See your trajectory', path: '/trajectory' },
  trends: { label: 'See your health trends', path: '/trends' },
  weeklySummary: { label: 'See your week', path: '/report/week' },
};

function getInputNextStep(step: InputStep, { records }: UserStatus): NextStep {
  return {
    label: getInputStepLabel(step, records.settings.healthConnection),
    path: getInputStepPath(step),
  };
}

/**
 * Resolves a stored `nextStepKey` against the user's current state. Returns null for an unknown
 * key, and for an exercise or a check that has been closed since the reply was stored.
 */
export function resolveNextStep(nextStepKey: string | null, user: UserStatus): NextStep | null {
  if (isOneOf(SCREEN_STEP_KEYS, nextStepKey)) return SCREEN_STEPS[nextStepKey];
  if (nextStepKey === 'checkIn' || nextStepKey === 'health')
    return getInputNextStep(nextStepKey, user);
  if (isOneOf(CHECK_TYPES, nextStepKey))
    return getCheckRestriction(nextStepKey, user.records, user.safety)
      ? null
      : getInputNextStep(nextStepKey, user);

  const domain = DOMAINS.find((key) => nextStepKey === `ability:${key}`);
  if (domain) return { label: `See your ${domain} score`, path: `/ability/${domain}` };

  const action = ACTIONS.find(({ key }) => nextStepKey === `action:${key}`);
  return action && isActionAllowed(action, user.eligibility)
    ? { label: action.title, path: `/action/${action.key}` }
    : null;
}
