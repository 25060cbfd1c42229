import { addLocalDays, getAge, toLocalDate } from '@/lib/domain/calendar';
import type { UserRecords } from '@/lib/domain/user-records';

import { scoreDomains } from './domain-scores';
import type { Evaluation } from './evaluation';
import { countRecentFalls, scoreIndex } from './index-scores';
import { scoreInputs, scorePastInputs } from './input-scores';
import { getGoalTrend, projectGoal, TREND_LOOKBACK_DAYS } from './trajectory';

export function evaluateUser(records: UserRecords, now: Date): Evaluation {
  const today = toLocalDate(now);
  const age = getAge(records.profile.birthYear, now);
  const demographics = { age, sex: records.profile.sex };

  const inputs = scoreInputs(records, demographics, today);
  const pastInputs = scorePastInputs(
    records,
    demographics,
    addLocalDays(today, -TREND_LOOKBACK_DAYS),
  );
  const domains = scoreDomains(inputs);
  const trajectories = records.goals.map((goal) => ({
    goal,
    projection: projectGoal({
      goal,
      inputs,
      domains,
      age,
      trend: getGoalTrend(goal, inputs, pastInputs),
    }),
  }));
  const index = scoreIndex(
    { inputs, domains, trajectories },
    countRecentFalls(records.safetyPauses, now),
  );

  return { age, inputs, domains, index, trajectories };
}
