import { getGoalStatus, projectPoint, projectScore } from './projection';

it.each([
  [60, 72, 80, 51.05],
  [100, 45, 60, 86.01],
  [100, 59, 61, 97.52],
  [100, 90, 91, 97],
  [60, 72, 72, 60],
])('projects %d from age %d to %d as %d', (score, currentAge, futureAge, expected) => {
  expect(projectScore({ score, currentAge, futureAge })).toBeCloseTo(expected, 1);
});

it.each([
  [70, 'Strong'],
  [69, 'OnTrack'],
  [45, 'OnTrack'],
  [44, 'AtRisk'],
])('gives the score %d the status %s', (score, expected) => {
  expect(getGoalStatus(score)).toBe(expected);
});

it('adds the trend once, after projection', () => {
  expect(projectPoint({ currentScore: 60, trend: 5 }, 72, 80).score).toBe(56);
});

it('adds no trend to the current score', () => {
  expect(projectPoint({ currentScore: 60, trend: 5 }, 72, 72).score).toBe(60);
});

it('rounds before it applies the thresholds', () => {
  expect(projectPoint({ currentScore: 69.5, trend: 0 }, 72, 72).status).toBe('Strong');
});
