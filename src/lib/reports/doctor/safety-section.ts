import { LIMITATION_LABELS } from '@/lib/content/labels';
import type { SafetyTrigger } from '@/lib/content/taxonomy';
import { addLocalDays, type LocalDate } from '@/lib/domain/calendar';
import type { SafetyPause, Settings } from '@/lib/domain/entities';
import { formatCount, formatDate } from '@/lib/domain/format';
import type { SummaryBlock, SummarySection } from '@/lib/domain/reports/doctor-summary-model';
import { isAwaitingDoctor } from '@/lib/domain/safety/safety-status';
import type { UserStatus } from '@/lib/domain/user-status';

/** An older event is only counted, unless it is uncleared or still awaits a doctor. */
const LISTED_EVENT_DAYS = 365;

const EVENT_LABELS: Record<SafetyTrigger, string> = {
  fall: 'Fall',
  chestPain: 'Chest pain',
  fainting: 'Fainting',
  suddenChange: 'Sudden change in health',
};

function describeOutcome({ clearedAt, clearReason }: SafetyPause): string {
  if (clearedAt === null) return 'Exercise suggestions are paused';
  const outcome = clearReason === 'spokeToDoctor' ? 'Spoke to a doctor' : 'Felt well again';
  return `${outcome}; pause ended ${formatDate(clearedAt, 'shortMonthDayYear')}`;
}

function formatLimitations(limitations: Settings['limitations']): string {
  if (limitations === null) return 'not answered';
  if (limitations.length === 0) return 'none reported';
  return limitations.map((limitation) => LIMITATION_LABELS[limitation].toLowerCase()).join(', ');
}

function buildEventBlock(events: readonly SafetyPause[], hasAnswered: boolean): SummaryBlock {
  if (events.length === 0) {
    const text = hasAnswered
      ? 'No fall, chest pain, fainting or sudden change was reported in the app in the last 12 months.'
      : 'The questions about falls, chest pain, fainting and sudden changes are not answered yet.';
    return { kind: 'paragraph', text };
  }
  return {
    kind: 'table',
    labelHeading: 'Event',
    cellHeadings: ['Reported', 'Since then'],
    rows: events.map((event) => ({
      label: EVENT_LABELS[event.trigger],
      cells: [
        { text: formatDate(event.reportedDate, 'shortMonthDayYear') },
        { text: describeOutcome(event) },
      ],
    })),
  };
}

export function buildSafetySection(
  { records, safety }: UserStatus,
  today: LocalDate,
): SummarySection {
  const firstListedDate = addLocalDays(today, -LISTED_EVENT_DAYS);
  const events = records.safetyPauses
    .filter(
      (event) =>
        event.reportedDate >= firstListedDate ||
        event.clearedAt === null ||
        isAwaitingDoctor(event),
    )
    .reverse();
  const earlierCount = records.safetyPauses.length - events.length;
  const earlierText =
    earlierCount > 0 ? `${formatCount(earlierCount, 'earlier event')} not listed. ` : '';

  return {
    key: 'safety',
    title: 'Safety events and limitations',
    isHighlighted: events.length > 0,
    blocks: [
      buildEventBlock(events, safety.hasAnsweredQuestions),
      {
        kind: 'paragraph',
        text: `${earlierText}Limitations: ${formatLimitations(records.settings.limitations)}.`,
      },
    ],
  };
}
