import { mean, median } from 'simple-statistics';

import { CHECK_IN_METRICS, CHECK_TYPES, HEALTH_METRICS } from '@/lib/content/taxonomy';
import { addLocalDays, type LocalDate, parseLocalDate } from '@/lib/domain/calendar';
import { getCheckValue } from '@/lib/domain/checks/check-rules';
import type { DailyHealthValue } from '@/lib/domain/entities';
import type { UserRecords } from '@/lib/domain/user-records';

import type { InputScores } from './evaluation';
import { scoreMeasurement } from './score-measurement';
import type { Demographics } from './typical-range';

const CHECK_VALIDITY_DAYS = 180;
const CHECK_IN_VALIDITY_DAYS = 12 * 7;
const MAX_CHECK_IN_COUNT = 4;
const HEALTH_WINDOW_DAYS = 28;
const MIN_SAMPLE_COUNT = 5;
const MIN_DAILY_STEPS = 300;

export type InputRecords = Pick<UserRecords, 'checkResults' | 'checkIns' | 'healthValues'>;

/** A day under `MIN_DAILY_STEPS` means that the phone was not carried, so it counts as missing. */
export function isUsableHealthValue({ metric, value }: DailyHealthValue): boolean {
  return metric === 'steps' ? value >= MIN_DAILY_STEPS : value > 0;
}

/** Scores the inputs that are in use on `date`. */
export function scoreInputs(
  records: InputRecords,
  demographics: Demographics,
  date: LocalDate,
): InputScores {
  const inputs: InputScores = {};

  const firstCheckTime = parseLocalDate(addLocalDays(date, -CHECK_VALIDITY_DAYS)).getTime();
  for (const metric of CHECK_TYPES) {
    const result = records.checkResults.findLast(({ type }) => type === metric);
    if (!result || result.unable || result.takenAt < firstCheckTime) continue;
    const value = getCheckValue(result);
    inputs[metric] = { value, score: scoreMeasurement({ metric, value, ...demographics }) };
  }

  const firstCheckInTime = parseLocalDate(addLocalDays(date, -CHECK_IN_VALIDITY_DAYS)).getTime();
  const checkIns = records.checkIns
    .filter(({ submittedAt }) => submittedAt >= firstCheckInTime)
    .slice(-MAX_CHECK_IN_COUNT);
  for (const metric of checkIns.length > 0 ? CHECK_IN_METRICS : []) {
    const values = checkIns.map((checkIn) => checkIn[metric]);
    const scores = values.map((value) => scoreMeasurement({ metric, value, ...demographics }));
    inputs[metric] = { value: mean(values), score: Math.round(mean(scores)) };
  }

  const firstHealthDate = addLocalDays(date, -HEALTH_WINDOW_DAYS);
  const healthValues = records.healthValues.filter(
    (sample) =>
      sample.dayDate >= firstHealthDate && sample.dayDate < date && isUsableHealthValue(sample),
  );
  for (const metric of HEALTH_METRICS) {
    const values = healthValues
      .filter((sample) => sample.metric === metric)
      .map(({ value }) => value);
    if (values.length < MIN_SAMPLE_COUNT) continue;
    const value = median(values);
    inputs[metric] = { value, score: scoreMeasurement({ metric, value, ...demographics }) };
  }

  return inputs;
}

/** Scores the inputs as they stood at the end of a past `date`. */
export function scorePastInputs(
  records: InputRecords,
  demographics: Demographics,
  date: LocalDate,
): InputScores {
  const endTime = parseLocalDate(addLocalDays(date, 1)).getTime();
  const pastRecords = {
    checkResults: records.checkResults.filter(({ takenAt }) => takenAt < endTime),
    checkIns: records.checkIns.filter(({ submittedAt }) => submittedAt < endTime),
    healthValues: records.healthValues,
  };
  return scoreInputs(pastRecords, demographics, date);
}
