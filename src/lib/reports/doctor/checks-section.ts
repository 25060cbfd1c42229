import { CHECK_LABELS } from '@/lib/content/labels';
import type { CheckType, UnitSystem } from '@/lib/content/taxonomy';
import { getCheckValue } from '@/lib/domain/checks/check-rules';
import type { CheckResult } from '@/lib/domain/entities';
import { formatCheckValue } from '@/lib/domain/explanations/check-text';
import { formatComparisonGroup, formatMetricRange } from '@/lib/domain/explanations/metric-text';
import { formatDate } from '@/lib/domain/format';
import type { SummaryCell, SummarySection } from '@/lib/domain/reports/doctor-summary-model';
import type { CheckComparison } from '@/lib/domain/reports/period-report';
import { TANDEM_STAGE_COUNT } from '@/lib/domain/scoring/score-measurement';
import {
  type ComparisonGroup,
  type Demographics,
  getBalancePassRate,
  getRangePosition,
  getTypicalRanges,
} from '@/lib/domain/scoring/typical-range';

/** Grip strength is in kg, as in its source, whatever the user's unit system. */
const CLINICAL_UNITS: UnitSystem = 'metric';

const ROW_LABELS: Record<CheckType, string> = {
  ...CHECK_LABELS,
  chairStand: '30-second chair stand',
  singleLeg: 'Single-leg stand, better leg',
};

function formatGroup(group: ComparisonGroup): string {
  const name = formatComparisonGroup(group);
  if (group.band.isEstimate) return `${name}, estimated`;
  return group.isNearestBand ? `${name}, nearest group` : name;
}

/** Without a sex in `demographics`, the cell has the range of each sex. */
function buildReferenceCell(type: CheckType, demographics: Demographics): SummaryCell {
  if (type === 'balance4') {
    const passRate = getBalancePassRate(demographics.age);
    return { text: `${passRate.percentPassed}% hold stage 4`, detail: formatGroup(passRate) };
  }
  const ranges = getTypicalRanges(type, demographics);
  return {
    text: ranges.map((range) => formatMetricRange(type, range, CLINICAL_UNITS)).join(' / '),
    detail: ranges.map(formatGroup).join(' / '),
  };
}

/** Returns the finding that the doctor should notice in `result`, or null. */
function getFinding(result: CheckResult, demographics: Demographics): string | null {
  if (result.unable) return null;
  const value = getCheckValue(result);
  if (result.type === 'balance4') return value < TANDEM_STAGE_COUNT ? 'tandem not held' : null;
  const position = getRangePosition(value, getTypicalRanges(result.type, demographics));
  return position === 'below' ? 'below range' : null;
}

function buildResultCell(result: CheckResult, finding: string | null): SummaryCell {
  const value = formatCheckValue(result, CLINICAL_UNITS);
  return {
    text: finding ? `${value}, ${finding}` : value,
    detail: formatDate(result.takenAt, 'shortMonthDayYear'),
    isHighlighted: finding !== null,
  };
}

export function buildChecksSection(
  comparisons: readonly CheckComparison[],
  demographics: Demographics,
): SummarySection {
  const rows = comparisons.map(({ current, previous }) => ({
    label: ROW_LABELS[current.type],
    cells: [
      buildResultCell(current, getFinding(current, demographics)),
      previous ? buildResultCell(previous, null) : { text: 'None' },
      buildReferenceCell(current.type, demographics),
    ],
  }));
  return {
    key: 'checks',
    title: 'Ability checks, self-administered',
    blocks:
      rows.length === 0
        ? [{ kind: 'paragraph', text: 'No checks recorded yet.' }]
        : [
            {
              kind: 'table',
              labelHeading: 'Check',
              cellHeadings: ['Latest', 'Previous', 'Reference'],
              rows,
            },
            { kind: 'caption', text: 'A reference range is the middle half of its group.' },
          ],
  };
}
