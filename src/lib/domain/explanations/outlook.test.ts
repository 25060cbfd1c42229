import { projectPoint } from '@/lib/domain/scoring/projection';

import { formatOutlookHeadline, getOutlook } from './outlook';

/** Builds the outlook of a 64-year-old whose goals have `scores`; null is a goal without data. */
function buildOutlook(scores) {
  const trajectories = scores.map((currentScore) => ({
    projection: currentScore && {
      currentScore,
      trend: 0,
      headline: projectPoint({ currentScore, trend: 0 }, 64, 70),
    },
  }));
  return getOutlook({ age: 64, trajectories });
}

it.each([
  [[60], 'You’re On Track at 70', ''],
  [[60, 60, 60], 'You’re On Track at 70', 'All 3 goals.'],
  [[60, 30, 60], '2 of 3 goals are On Track at 70', '1 is At Risk.'],
  [[30, 90], '1 of 2 goals is Strong at 70', '1 is At Risk.'],
  [[60, null, null], '1 of 3 goals is On Track at 70', '2 need more data.'],
])('summarizes the goal scores %j', (scores, headline, detail) => {
  const outlook = buildOutlook(scores);
  expect([formatOutlookHeadline(outlook), outlook.detail]).toEqual([headline, detail]);
});

it('plots the mean of the goals', () => {
  expect(buildOutlook([30, 90]).points[0]).toEqual({ age: 64, score: 60, status: 'OnTrack' });
});

it('is null when no goal has data', () => {
  expect(buildOutlook([null])).toBeNull();
});
