import type { LocalDate } from '@/lib/domain/calendar';
import type { DomainScore } from '@/lib/domain/entities';
import { formatDate } from '@/lib/domain/format';
import { getPeriodStart } from '@/lib/domain/trends/history-period';
import { getAxisRange } from '@/lib/domain/trends/trend-series';

type WeeklyScore = Pick<DomainScore, 'weekStart' | 'score'>;

const AXIS_STEP = 10;

/** Compares the last of ascending `history` with the first. Returns null with under two scores. */
export function getScoreChange(
  history: readonly WeeklyScore[],
  today: LocalDate,
): { difference: number; text: string } | null {
  const [first, ...laterScores] = history;
  const last = laterScores.at(-1);
  if (!first || !last) return null;

  const difference = last.score - first.score;
  const isRecent = first.weekStart >= getPeriodStart('quarter', today);
  const startText = formatDate(first.weekStart, isRecent ? 'monthDay' : 'monthYear');
  if (difference === 0) return { difference, text: `Same as ${startText}` };
  const direction = difference > 0 ? 'Up' : 'Down';
  return { difference, text: `${direction} ${Math.abs(difference)} since ${startText}` };
}

export function getScoreAxisRange(history: readonly WeeklyScore[]): [number, number] {
  const scores = history.map(({ score }) => score);
  const [minScore, maxScore] = getAxisRange(scores, AXIS_STEP);
  return [minScore, Math.min(100, maxScore)];
}
