import { type ReactNode, useState } from 'react';

import { PeriodControl } from '@/components/trends/period-control';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { INDEX_AREAS } from '@/lib/content/taxonomy';
import { listDomainScores } from '@/lib/db/repositories/domain-scores';
import { getPeriodStart, type HistoryPeriod } from '@/lib/domain/trends/history-period';
import { useAppState, useUser } from '@/lib/state/context';
import { useHistoryQuery } from '@/lib/state/use-history-query';

import { AreaBarChart } from './area-bar-chart';
import { AreaHistoryCard } from './area-history-card';

export function AreaOverview(): ReactNode {
  const { index } = useUser().evaluation;
  const [period, setPeriod] = useState<HistoryPeriod>('quarter');
  const start = useAppState((state) => getPeriodStart(period, state.today));
  const scores = useHistoryQuery(['indexScores', start], (database) =>
    listDomainScores(database, { start }).filter(({ kind }) => kind === 'index'),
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
