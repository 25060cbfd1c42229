import { CHECK_LABELS, LIMITATION_LABELS, SAFETY_TRIGGER_LABELS } from '@/lib/content/labels';
import { capitalizeText, formatDate, formatList } from '@/lib/domain/format';
import type { UserStatus } from '@/lib/domain/user-status';

import { formatDatedResult } from './check-text';

/** Lists the facts that the user should bring to the doctor during a pause. */
export function listDoctorNotes({ records, safety, eligibility }: UserStatus): string[] {
  const events = new Map(
    [...safety.activeEvents, ...safety.recentEvents].map((event) => [event.id, event]),
  );
  const limitations = eligibility.limitations.map((limitation) =>
    LIMITATION_LABELS[limitation].toLowerCase(),
  );
  return [
    ...[...events.values()].map(
      ({ trigger, reportedDate }) =>
        `${capitalizeText(SAFETY_TRIGGER_LABELS[trigger])}, reported on ${formatDate(reportedDate, 'monthDayYear')}.`,
    ),
    ...(limitations.length > 0 ? [`What limits you: ${formatList(limitations)}.`] : []),
    ...Object.values(records.latestCheckResults).map(
      (result) =>
        `${CHECK_LABELS[result.type]}: ${formatDatedResult(result, records.profile.units)}.`,
    ),
    'Every medicine you take, and any recent change to them.',
  ];
}
