import type { UnitSystem } from '@/lib/content/taxonomy';
import { compareCheckResults, getCheckValue } from '@/lib/domain/checks/check-rules';
import type { CheckResult } from '@/lib/domain/entities';
import { capitalizeText, formatCount, formatDate } from '@/lib/domain/format';
import { isBelowAbsoluteThreshold } from '@/lib/domain/scoring/score-measurement';
import {
  type Demographics,
  getRangePosition,
  getTypicalRanges,
} from '@/lib/domain/scoring/typical-range';

import { RANGE_POSITION_LABELS } from './domain-text';
import { formatMetricValue } from './metric-text';

export function formatCheckValue(result: CheckResult, units: UnitSystem): string {
  return result.unable
    ? 'Skipped for safety'
    : formatMetricValue(result.type, getCheckValue(result), units);
}

/** Formats a result with its date: "12 stands on Jan 14, 2027". */
export function formatDatedResult(result: CheckResult, units: UnitSystem): string {
  return `${formatCheckValue(result, units)} on ${formatDate(result.takenAt, 'shortMonthDayYear')}`;
}

export function getResultHeadline(result: CheckResult, demographics: Demographics): string {
  if (result.unable) return 'You made the safe choice';
  const value = getCheckValue(result);
  if (result.type !== 'balance4') {
    return capitalizeText(
      RANGE_POSITION_LABELS[getRangePosition(value, getTypicalRanges(result.type, demographics))],
    );
  }
  if (isBelowAbsoluteThreshold(result.type, value, demographics.sex)) return 'A place to start';
  return value === 4 ? 'You held every stage' : 'A steady base to build on';
}

export function describeCheckChange(
  previous: CheckResult,
  current: CheckResult,
  units: UnitSystem,
): string {
  const { direction, difference } = compareCheckResults(previous, current);
  if (direction === 'unchanged') return 'About the same as last time';

  const { type } = current;
  const amount =
    type === 'balance4'
      ? formatCount(Math.abs(difference), 'stage')
      : formatMetricValue(type, Math.abs(difference), units);
  const lowerWord = type === 'chairStand' || type === 'balance4' ? 'fewer' : 'less';
  return `${amount} ${direction === 'improved' ? 'more' : lowerWord} than last time`;
}
