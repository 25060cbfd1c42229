import { getAction } from '@/lib/content/actions/action-library';
import { getUserStatus } from '@/lib/domain/user-status';
import {
  buildCheckIn,
  buildCheckResult,
  buildRecords,
  buildSafetyPause,
  buildSettings,
  getTimeDaysAgo,
  NOW,
} from '@test/builders';

import { getCheckRestriction, isActionAllowed } from './eligibility';

/** Defaults to a user who qualifies for vigorous exercise. */
function buildStatus({
  stands = 16,
  stages = 4,
  activityDays = 3,
  settings = {},
  safetyPauses = [],
  resultAgeDays = 0,
}) {
  const takenAt = getTimeDaysAgo(resultAgeDays);
  const records = buildRecords({
    settings: buildSettings({ safetyAnsweredAt: NOW.getTime(), ...settings }),
    checkResults: [
      buildCheckResult({ value: stands, takenAt }),
      buildCheckResult({ type: 'balance4', value: stages, takenAt }),
    ],
    checkIns: [buildCheckIn({ activityDays })],
    safetyPauses,
  });
  return getUserStatus(records, NOW);
}

function buildClearedEvent(dayCount, trigger = 'fall', clearReason = 'feelWell') {
  const time = getTimeDaysAgo(dayCount);
  return {
    safetyPauses: [buildSafetyPause({ trigger, startedAt: time, clearedAt: time, clearReason })],
  };
}

it.each([
  ['nonExercise', 'unanswered safety questions', { settings: { safetyAnsweredAt: null } }],
  ['nonExercise', 'an active pause', { safetyPauses: [buildSafetyPause()] }],
  ['seated', '0 stands', { stands: 0 }],
  ['seated', '1 balance stage', { stages: 1 }],
  ['seated', 'a failed check of a year ago', { stages: 1, resultAgeDays: 365 }],
  ['standingWithSupport', 'a passed check of a year ago', { resultAgeDays: 365 }],
  ['standingWithSupport', '2 balance stages', { stages: 2 }],
  ['standingWithSupport', 'a walking aid', { settings: { limitations: ['walkingAid'] } }],
  ['standingWithSupport', 'a pause cleared 13 days ago', buildClearedEvent(13)],
  ['standingWithSupport', 'fainting that no doctor has seen', buildClearedEvent(400, 'fainting')],
  ['moderate', 'a pause cleared 14 days ago', buildClearedEvent(14)],
  ['moderate', '3 balance stages', { stages: 3 }],
  ['moderate', 'strength under 50', { stands: 12 }],
  ['moderate', '2 activity days', { activityDays: 2 }],
  [
    'vigorous',
    'chest pain that a doctor cleared 12 weeks ago',
    buildClearedEvent(84, 'chestPain', 'spokeToDoctor'),
  ],
  ['vigorous', 'no restriction', {}],
])('allows at most %s with %s', (expected, _, options) => {
  expect(buildStatus(options).eligibility.maxSafetyLevel).toBe(expected);
});

it('refuses an action that is contraindicated for a painful joint', () => {
  expect(
    isActionAllowed(getAction('sit-to-stand'), {
      maxSafetyLevel: 'vigorous',
      limitations: ['knee'],
    }),
  ).toBe(false);
});

it.each([
  ['grip', 'paused', { safetyPauses: [buildSafetyPause()] }],
  ['chairStand', 'needsDoctor', buildClearedEvent(30, 'chestPain')],
  ['singleLeg', 'needsTandemStage', { stages: 2 }],
  ['singleLeg', null, { stages: 3 }],
  ['chairStand', null, buildClearedEvent(0)],
])('gives %s the restriction %s', (type, expected, options) => {
  const { records, safety } = buildStatus(options);
  expect(getCheckRestriction(type, records, safety)).toBe(expected);
});
