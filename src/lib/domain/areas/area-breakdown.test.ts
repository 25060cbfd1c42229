import { mean } from 'simple-statistics';

import { INDEX_AREA_DEFINITIONS } from '@/lib/content/index-areas';
import { getSource } from '@/lib/content/sources';
import { INDEX_AREAS } from '@/lib/content/taxonomy';
import { getUserStatus } from '@/lib/domain/user-status';
import {
  buildCheckIn,
  buildCheckResult,
  buildHealthValues,
  buildRecords,
  buildSafetyPause,
  NOW,
} from '@test/builders';

import { describeArea, listAreaTerms } from './area-breakdown';

const TODAY = '2027-01-14';
const records = buildRecords({
  checkIns: [buildCheckIn({ sleepQuality: 2, mood: 3 })],
  checkResults: [buildCheckResult(), buildCheckResult({ type: 'balance4' })],
  healthValues: [
    ...buildHealthValues('steps', 6000),
    ...buildHealthValues('sleepMin', 450),
    ...buildHealthValues('restingHr', 85),
    ...buildHealthValues('flights', 3),
  ],
});
const user = getUserStatus(records, NOW);

describe.each(INDEX_AREAS)('the %s area', (area) => {
  it('lists terms whose mean is its score', () => {
    const scores = listAreaTerms(area, user).flatMap(({ score }) => score ?? []);
    expect(Math.round(mean(scores))).toBe(user.evaluation.index[area]);
  });

  it('cites bundled sources', () => {
    expect(INDEX_AREA_DEFINITIONS[area].sourceKeys.map(getSource)).not.toHaveLength(0);
  });
});

describe('describeArea', () => {
  it.each([
    ['move', 'You do 1 session of strength work a week.'],
    ['heart', 'Your resting heart rate is 85 beats a minute.'],
    ['recover', 'You rate your sleep 2 out of 5.'],
    ['live', 'For “Get up from the floor,” strength has the most room to grow.'],
  ] as const)('quotes the lowest term of %s', (area, expected) => {
    expect(describeArea(area, user, TODAY)).toBe(expected);
  });

  it('names the step that would give an area a score', () => {
    expect(describeArea('protect', getUserStatus(buildRecords(), NOW), TODAY)).toBe(
      'Do the balance check to get a score.',
    );
  });

  it('names the falls that lower Protect', () => {
    const fallenUser = getUserStatus({ ...records, safetyPauses: [buildSafetyPause()] }, NOW);
    expect(describeArea('protect', fallenUser, TODAY)).toContain('1 fall in the last 26 weeks');
  });
});
