import { type ReactNode, useState } from 'react';

import { PeriodControl } from '@/components/trends/period-control';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { INDEX_AREAS } from '@/lib/content/taxonomy';
import { listDomainScores } from '@/lib/db/repositories/domain-scores';
import { addLocalDays } from '@/lib/domain/calendar';
import { getPeriodStart, type HistoryPeriod } from '@/lib/domain/trends/history-period';
import { useAppState, useUser } from '@/lib/state/context';
import { useHistoryQuery } from '@/lib/state/use-history-query';

import { AreaBarChart } from './area-bar-chart';
import { AreaHistoryCard } from './area-history-card';

export function AreaOverview(): ReactNode {
  const { index } = useUser().evaluation;
  const [period, setPeriod] = useState<HistoryPeriod>('quarter');
  const today = useAppState((state) => state.today);
  const range = { start: getPeriodStart(period, today), end: addLocalDays(today, 1) };
  const scores = useHistoryQuery(['indexScores', range], (database) =>
    listDomainScores(database, range).filter(({ kind }) => kind === 'index'),
  );

  return (
    <Screen title="Seven-area index" subtitle="Today’s scores, and how you got here">
      <Card>
        <AreaBarChart scores={index} />
      </Card>
      <PeriodControl periods={['quarter', 'year', 'all']} value={period} onChange={setPeriod} />
      {INDEX_AREAS.map((area) => (
        <AreaHistoryCard
          key={area}
          area={area}
          history={scores.filter(({ domain }) => domain === area)}
        />
      ))}
    </Screen>
  );
}
