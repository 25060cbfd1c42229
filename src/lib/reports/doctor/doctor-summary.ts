import { WELLNESS_NOTICE } from '@/lib/content/labels';
import { getSource } from '@/lib/content/sources';
import type { LocalDate } from '@/lib/domain/calendar';
import type { CheckResult } from '@/lib/domain/entities';
import { formatDate } from '@/lib/domain/format';
import type { DoctorSummary } from '@/lib/domain/reports/doctor-summary-model';
import { listCheckComparisons } from '@/lib/domain/reports/period-report';
import { getMetricSourceKey } from '@/lib/domain/scoring/typical-range';
import { countCodePoints } from '@/lib/domain/text-input';
import type { UserStatus } from '@/lib/domain/user-status';

import { buildChecksSection } from './checks-section';
import { buildGoalsSection } from './goals-section';
import { buildHabitsSection } from './habits-section';
import { buildSafetySection } from './safety-section';

/** The optional text that the user adds. A blank field is omitted from the summary. */
export interface SummaryFields {
  name: string;
  question: string;
}

/** In code points. */
export const MAX_FIELD_LENGTHS: Record<keyof SummaryFields, number> = { name: 60, question: 240 };

interface DoctorSummaryInput extends SummaryFields {
  user: UserStatus;
  /** Oldest first within each type. */
  checkHistory: readonly CheckResult[];
  today: LocalDate;
  canSeeAllDecades: boolean;
}

function normalizeField(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the message for `text` that exceeds the limit of `field`, else null. */
export function getFieldError(field: keyof SummaryFields, text: string): string | null {
  const length = countCodePoints(normalizeField(text));
  const maxLength = MAX_FIELD_LENGTHS[field];
  return length > maxLength ? `Use up to ${maxLength} characters. You have ${length}.` : null;
}

export function buildDoctorSummary(input: DoctorSummaryInput): DoctorSummary {
  const { user, today } = input;
  const { evaluation } = user;
  const { sex, units, createdAt } = user.records.profile;
  const name = normalizeField(input.name);
  const question = normalizeField(input.question);
  const comparisons = listCheckComparisons(input.checkHistory);

  const sections = [
    buildSafetySection(user, today),
    buildChecksSection(comparisons, { age: evaluation.age, sex }),
    buildHabitsSection(evaluation.inputs),
    buildGoalsSection(evaluation, units, input.canSeeAllDecades),
  ];
  if (question) {
    sections.push({
      key: 'question',
      title: 'My question',
      blocks: [{ kind: 'paragraph', text: question }],
    });
  }

  return {
    title: name ? `Health summary: ${name}` : 'Health summary',
    subtitle: [
      `Age ${evaluation.age} this year, ${sex ?? 'sex not given'}.`,
      `Prepared ${formatDate(today, 'monthDayYear')}.`,
      `Using Spryway since ${formatDate(createdAt, 'monthYear')}.`,
    ].join(' '),
    sections,
    citations: comparisons.map(
      ({ current }) => getSource(getMetricSourceKey(current.type)).citation,
    ),
    disclaimer: `${WELLNESS_NOTICE} Spryway is not a medical device, and no clinician has verified these results.`,
  };
}
