import { GOAL_PRESETS } from '@/lib/content/goal-presets';
import { type Domain, DOMAINS, type GoalPresetKey, type UnitSystem } from '@/lib/content/taxonomy';
import type { Goal } from '@/lib/domain/entities';
import { assertValidNumber, type NumberRule, type ParseResult } from '@/lib/domain/number-input';
import { collapseWhitespace, countCodePoints } from '@/lib/domain/text-input';

export const MAX_GOAL_COUNT = 5;
export const MAX_CUSTOM_DOMAIN_COUNT = 3;
const MIN_TITLE_LENGTH = 3;
const MAX_TITLE_LENGTH = 60;
const MAX_TARGET_AGE = 100;

/** The fields of a goal that the user chooses. */
export type GoalInput = Pick<Goal, 'presetKey' | 'customTitle' | 'targetAge' | 'linkedDomains'>;

export function getTargetAgeRule(age: number): NumberRule {
  return { min: age + 1, max: age >= MAX_TARGET_AGE ? age + 5 : MAX_TARGET_AGE, isInteger: true };
}

/** Returns 85, or for an older user a multiple of 5 that is at least 5 years ahead. */
export function getDefaultTargetAge(age: number): number {
  return Math.min(getTargetAgeRule(age).max, Math.max(85, Math.ceil(age / 5) * 5 + 5));
}

export function createPresetGoalInput(presetKey: GoalPresetKey, targetAge: number): GoalInput {
  const linkedDomains = DOMAINS.filter((domain) => domain in GOAL_PRESETS[presetKey].weights);
  return { presetKey, customTitle: null, targetAge, linkedDomains };
}

export function isSameGoal(a: GoalInput, b: GoalInput): boolean {
  return a.presetKey === b.presetKey && a.customTitle === b.customTitle;
}

export function getGoalTitle(
  { presetKey, customTitle }: Pick<Goal, 'presetKey' | 'customTitle'>,
  units: UnitSystem,
): string {
  if (presetKey === null) return customTitle ?? '';
  const { title, metricTitle = title } = GOAL_PRESETS[presetKey];
  return units === 'metric' ? metricTitle : title;
}

/** Returns the weight of each linked domain in percent. A custom goal weights them equally. */
export function getGoalWeights({
  presetKey,
  linkedDomains,
}: GoalInput): { domain: Domain; weight: number }[] {
  return linkedDomains.map((domain) => ({
    domain,
    weight: presetKey ? (GOAL_PRESETS[presetKey].weights[domain] ?? 0) : 100 / linkedDomains.length,
  }));
}

/** Collapses whitespace, then checks uniqueness and the length in code points. */
export function parseGoalTitle(
  text: string,
  otherTitles: readonly string[] = [],
): ParseResult<string> {
  const title = collapseWhitespace(text.normalize('NFC'));
  if (otherTitles.some((other) => other.toLowerCase() === title.toLowerCase())) {
    return { ok: false, message: 'You already have a goal with this name.' };
  }
  const length = countCodePoints(title);
  if (length >= MIN_TITLE_LENGTH && length <= MAX_TITLE_LENGTH) return { ok: true, value: title };
  return {
    ok: false,
    message: `Use ${MIN_TITLE_LENGTH} to ${MAX_TITLE_LENGTH} characters. You have ${length}.`,
  };
}

export function assertValidGoal(goal: GoalInput, age: number): void {
  assertValidNumber('targetAge', goal.targetAge, getTargetAgeRule(age));
  if (goal.presetKey !== null) return;
  assertValidNumber('customTitle.length', countCodePoints(goal.customTitle ?? ''), {
    min: MIN_TITLE_LENGTH,
    max: MAX_TITLE_LENGTH,
    isInteger: true,
  });
  assertValidNumber('linkedDomains.length', goal.linkedDomains.length, {
    min: 1,
    max: MAX_CUSTOM_DOMAIN_COUNT,
    isInteger: true,
  });
}
