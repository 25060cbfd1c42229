import type { UserRecords } from '@/lib/domain/user-records';
import { getUserStatus } from '@/lib/domain/user-status';
import {
  buildCheckIn,
  buildCheckResult,
  buildRecords,
  buildSafetyPause,
  getTimeDaysAgo,
  NOW,
} from '@test/builders';

import {
  buildFamilyCard,
  DEFAULT_FAMILY_CARD_PARTS,
  FAMILY_CARD_PARTS,
  type FamilyCardPart,
} from './family-card';

function buildCard(
  records: Partial<UserRecords>,
  parts: readonly FamilyCardPart[] = FAMILY_CARD_PARTS,
) {
  return buildFamilyCard(getUserStatus(buildRecords(records), NOW), '2027-01-14', parts);
}

function buildChairStands(previousValue: number, value: number) {
  return [
    buildCheckResult({ value: previousValue, takenAt: getTimeDaysAgo(30) }),
    buildCheckResult({ value }),
  ];
}

describe('buildFamilyCard', () => {
  it('holds only goals and effort by default', () => {
    const records = { checkResults: buildChairStands(9, 12) };
    expect(buildCard(records, DEFAULT_FAMILY_CARD_PARTS)).toEqual({
      goals: [{ id: 'goal', presetKey: 'floor', title: 'Get up from the floor' }],
      effort: [{ count: 1, label: 'day of effort' }],
      improvements: [],
      outlook: [],
    });
  });

  it('is the same with and without a safety event', () => {
    const checkResults = buildChairStands(9, 12);
    expect(buildCard({ checkResults, safetyPauses: [buildSafetyPause()] })).toEqual(
      buildCard({ checkResults }),
    );
  });

  it('counts the 28 days that end today', () => {
    const checkIns = [28, 27, 0].map((dayCount) =>
      buildCheckIn({ submittedAt: getTimeDaysAgo(dayCount) }),
    );
    expect(buildCard({ checkIns }).effort).toContainEqual({ count: 2, label: 'weekly check-ins' });
  });

  it.each([
    [9, 12, ['Chair stand: 3 stands more than last time']],
    [10, 12, []],
    [16, 12, []],
  ])('after %s and then %s stands lists the improvements %j', (previousValue, value, expected) => {
    const checkResults = buildChairStands(previousValue, value);
    expect(buildCard({ checkResults }).improvements).toEqual(expected);
  });

  it('gives the outlook at the next decade, not at the later target age', () => {
    const checkResults = buildChairStands(14, 14);
    expect(buildCard({ checkResults }).outlook).toEqual(['1 goal On Track at 80']);
  });
});
