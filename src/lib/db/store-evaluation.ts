import { DOMAINS, INDEX_AREAS } from '@/lib/content/taxonomy';
import { getWeekStart } from '@/lib/domain/calendar';
import type { DomainScore } from '@/lib/domain/entities';
import { findReasonInput } from '@/lib/domain/scoring/domain-scores';
import type { Evaluation } from '@/lib/domain/scoring/evaluation';

import type { Database } from './database';
import { replaceWeekScores } from './repositories/domain-scores';
import { replaceTrajectoryCells } from './repositories/trajectory-cells';

/** Stores the scores as this week's history, and the statuses as the current trajectory. */
export function storeEvaluation(database: Database, evaluation: Evaluation, now: Date): void {
  const weekStart = getWeekStart(now);
  const computedAt = now.getTime();
  const createRows = (
    kind: DomainScore['kind'],
    domain: DomainScore['domain'],
    score: number | null,
    reasonKey: string = domain,
  ): DomainScore[] =>
    score === null
      ? []
      : [
          {
            id: `${weekStart}:${kind}:${domain}`,
            weekStart,
            kind,
            domain,
            score,
            reasonKey,
            computedAt,
          },
        ];

  replaceWeekScores(database, weekStart, [
    ...DOMAINS.flatMap((domain) =>
      createRows(
        'ability',
        domain,
        evaluation.domains[domain],
        findReasonInput(domain, evaluation.inputs)?.metric,
      ),
    ),
    ...INDEX_AREAS.flatMap((area) => createRows('index', area, evaluation.index[area])),
  ]);

  replaceTrajectoryCells(
    database,
    evaluation.trajectories.flatMap(
      ({ goal, projection }) =>
        projection?.points.map(({ age, status }) => ({
          goalId: goal.id,
          decadeStartAge: age,
          status,
          reasonKey: projection.reasonDomain,
          computedAt,
        })) ?? [],
    ),
  );
}
