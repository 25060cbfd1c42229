import { SAFETY_QUESTIONS } from '@/lib/content/check-in-questions';
import { CHECK_IN_METRICS, SAFETY_TRIGGERS } from '@/lib/content/taxonomy';
import type { CheckInAnswers, SafetyAnswers } from '@/lib/domain/entities';

import { buildCheckInAnswers } from './builders';
import { advanceTime, enterText, pressButton, pressControl } from './render-app';

/** Goes from Welcome to the goal picker as a 72-year-old woman. */
export async function submitProfile() {
  await pressButton('Continue');
  enterText('Birth year', '1955');
  await pressControl('radio', 'Female');
  await pressButton('Continue');
}

/** Goes from Welcome to Health connect. */
export async function submitProfileAndGoal() {
  await submitProfile();
  await pressControl('checkbox', 'Get up from the floor');
  await pressButton('Continue');
}

export async function answerSafetyQuestions(answers: Partial<SafetyAnswers> = {}) {
  for (const trigger of SAFETY_TRIGGERS)
    await pressControl('radio', `${SAFETY_QUESTIONS[trigger]} ${answers[trigger] ? 'Yes' : 'No'}`);
}

export async function submitCheckIn(overrides: Partial<CheckInAnswers> = {}) {
  const answers = buildCheckInAnswers(overrides);
  for (const metric of CHECK_IN_METRICS) {
    await pressControl('radio', new RegExp(`^${answers[metric]}`));
    await pressButton('Next');
  }
  await answerSafetyQuestions(answers);
  await pressButton('Save check-in');
}

/** Goes from a check's safety step, with its questions answered, to the saved chair stand result. */
export async function submitChairStand(standCount: number) {
  await pressButton('Continue');
  await pressButton('Start');
  await advanceTime(35_100);
  enterText('Number of stands', String(standCount));
  await pressButton('Save result');
}
