import { HEALTH_METRICS } from '@/lib/content/taxonomy';
import { toLocalDate } from '@/lib/domain/calendar';
import type { CoachAnswer, CoachContext } from '@/lib/domain/coach/coach-types';
import { joinParagraphs } from '@/lib/domain/coach/message-text';
import { quoteInput } from '@/lib/domain/coach/result-text';
import { getMetricSourceKey } from '@/lib/domain/scoring/typical-range';
import { describeHealthChange } from '@/lib/domain/trends/change-text';
import { compareHealthMetric, detectHealthChanges } from '@/lib/domain/trends/detect-changes';

export function answerHealthChanges(context: CoachContext): CoachAnswer {
  const { access, records, now } = context;
  if (!access.healthTrends) {
    return {
      text: joinParagraphs([
        quoteInput('steps', context),
        'Changes in your health data over time are part of Spryway Pro.',
      ]),
      sourceKey: getMetricSourceKey('steps'),
      nextStepKey: 'abilities',
    };
  }
  const today = toLocalDate(now);
  const comparedMetric = HEALTH_METRICS.find((metric) =>
    compareHealthMetric(metric, records.healthValues, today),
  );
  if (!comparedMetric) {
    return {
      text: 'I can’t tell yet. I compare your last 2 weeks with the 8 before, so I need readings from most of those days.',
      sourceKey: getMetricSourceKey('steps'),
      nextStepKey: 'health',
    };
  }
  const changes = detectHealthChanges(records.healthValues, today);
  return {
    text: joinParagraphs(
      ...changes.map((change) => [describeHealthChange(change, records.profile.units)]),
      [
        changes.length === 0 &&
          'Nothing stands out. Your last 2 weeks look much like the 8 before.',
      ],
      [
        changes.some(({ isImprovement }) => !isImprovement) &&
          'If you can’t think of a reason, mention it to your doctor.',
      ],
    ),
    sourceKey: getMetricSourceKey(changes[0]?.metric ?? comparedMetric),
    nextStepKey: 'trends',
  };
}
