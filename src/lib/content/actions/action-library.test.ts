import { z } from 'zod';

import { SOURCES } from '@/lib/content/sources';
import { DOMAINS, JOINTS, SAFETY_LEVELS } from '@/lib/content/taxonomy';

import { type ActionDefinition, DOCTOR_ACTION_KEY } from './action-definition';
import { ACTIONS, getAction } from './action-library';

const keySchema = z.string().regex(/^[a-z]+(-[a-z]+)*$/);
const sentenceSchema = z.string().regex(/^[A-Z].*[.?]$/);
const actionSchema: z.ZodType<ActionDefinition> = z.strictObject({
  key: keySchema,
  title: z.string().min(1).max(22),
  domains: z.tuple([z.enum(DOMAINS)], z.enum(DOMAINS)),
  safetyLevel: z.enum(SAFETY_LEVELS),
  progressionKey: keySchema.nullable(),
  difficultyLevel: z.literal([1, 2, 3]).nullable(),
  contraindicatedJoints: z.array(z.enum(JOINTS)),
  isStrengthWork: z.boolean(),
  daysPerWeek: z.int().min(1).max(7),
  minutes: z.int().min(1).max(60),
  repeatIntervalWeeks: z.literal([26, 52]).nullable(),
  steps: z.array(sentenceSchema).min(3).max(5),
  easierOption: sentenceSchema,
  whenToStop: sentenceSchema,
  benefit: sentenceSchema,
  sourceKey: z.string(),
});

const EXERCISE_DOMAINS = ['strength', 'balance', 'walking', 'endurance'];
const PROGRESSION_KEYS = [...new Set(ACTIONS.flatMap((action) => action.progressionKey ?? []))];

function findKeys(predicate: (action: ActionDefinition) => boolean): string[] {
  return ACTIONS.filter(predicate).map((action) => action.key);
}

function isSupportedExercise(action: ActionDefinition): boolean {
  return action.safetyLevel === 'seated' || action.safetyLevel === 'standingWithSupport';
}

describe('ACTIONS', () => {
  it('matches the ActionDefinition schema', () => {
    expect(z.array(actionSchema).safeParse(ACTIONS).error).toBeUndefined();
  });

  it('contains 70 actions', () => {
    expect(ACTIONS).toHaveLength(70);
  });

  it.each(['key', 'title'] as const)('has no duplicate %s', (field) => {
    expect(new Set(ACTIONS.map((action) => action[field])).size).toBe(ACTIONS.length);
  });

  it('resolves every sourceKey', () => {
    const sourceKeys = new Set(SOURCES.map((source) => source.key));
    expect(findKeys((action) => !sourceKeys.has(action.sourceKey))).toEqual([]);
  });

  it.each(['progressionKey', 'difficultyLevel'] as const)('sets %s on exercises only', (field) => {
    expect(findKeys((action) => action[field] === null)).toEqual(
      findKeys((action) => action.safetyLevel === 'nonExercise'),
    );
  });

  it('schedules strength work on 2 or 3 days a week', () => {
    expect(
      findKeys((action) => action.isStrengthWork && ![2, 3].includes(action.daysPerWeek)),
    ).toEqual([]);
  });

  it('schedules one-time tasks on 1 day', () => {
    expect(
      findKeys((action) => action.repeatIntervalWeeks !== null && action.daysPerWeek !== 1),
    ).toEqual([]);
  });

  it('uses no regional unit', () => {
    const unitPattern = /\b(inch(es)?|miles?|pounds?|lb|kg|km|cm|meters?|ounces?|\d+ feet)\b/;
    expect(findKeys((action) => unitPattern.test(JSON.stringify(action)))).toEqual([]);
  });

  it.each(['recovery', 'mind', 'connection'])('has at least 6 repeatable %s actions', (domain) => {
    const keys = findKeys(
      (action) =>
        action.domains[0] === domain &&
        action.safetyLevel === 'nonExercise' &&
        action.repeatIntervalWeeks === null &&
        action.key !== DOCTOR_ACTION_KEY,
    );
    expect(keys.length).toBeGreaterThanOrEqual(6);
  });

  it.each([
    [2, 'strength'],
    [1, 'balance'],
    [1, 'walking'],
    [1, 'endurance'],
  ])('has at least %i seated %s actions', (minCount, domain) => {
    const keys = findKeys(
      (action) => action.domains[0] === domain && action.safetyLevel === 'seated',
    );
    expect(keys.length).toBeGreaterThanOrEqual(minCount);
  });

  it.each(JOINTS)('keeps a supported exercise in each domain with a %s limitation', (joint) => {
    const domains = ACTIONS.filter(
      (action) => isSupportedExercise(action) && !action.contraindicatedJoints.includes(joint),
    ).map((action) => action.domains[0]);
    expect([...new Set(domains)]).toEqual(EXERCISE_DOMAINS);
  });

  it.each(['kneel-and-rise', 'floor-get-up'])('requires a second person for %s', (actionKey) => {
    expect(getAction(actionKey).steps[0]).toContain('only with a second person');
  });

  it('starts the protein action with a kidney disease warning', () => {
    expect(getAction('protein-at-meals').steps[0]).toContain('kidney disease');
  });
});

describe.each(PROGRESSION_KEYS)('progression %s', (progressionKey) => {
  const actions = ACTIONS.filter((action) => action.progressionKey === progressionKey);

  it('has difficulty levels 1 to 3', () => {
    expect(actions.map((action) => action.difficultyLevel)).toEqual([1, 2, 3]);
  });

  it('is ranked under one domain', () => {
    expect(new Set(actions.map((action) => action.domains[0])).size).toBe(1);
  });

  it('never decreases in safetyLevel', () => {
    const indexes = actions.map((action) => SAFETY_LEVELS.indexOf(action.safetyLevel));
    expect(indexes).toEqual([...indexes].sort());
  });

  it('is seated or supported at level 1', () => {
    expect(isSupportedExercise(actions[0])).toBe(true);
  });

  it('is unsupported at level 3', () => {
    expect(isSupportedExercise(actions[2])).toBe(false);
  });
});

describe('getAction', () => {
  it('returns the action for actionKey', () => {
    expect(getAction(DOCTOR_ACTION_KEY)).toMatchObject({
      title: 'Talk to your doctor',
      safetyLevel: 'nonExercise',
    });
  });

  it('throws a RangeError for an unknown actionKey', () => {
    expect(() => getAction('unknown')).toThrow(RangeError);
  });
});
