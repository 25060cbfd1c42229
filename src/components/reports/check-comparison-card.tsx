import type { ReactNode } from 'react';

import { CHECK_CHANGE_ICONS } from '@/components/checks/check-change-icons';
import { METRIC_ICONS } from '@/components/icons';
import { joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Column } from '@/components/ui/column';
import { ListCard } from '@/components/ui/list-card';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { CHECK_LABELS } from '@/lib/content/labels';
import { compareCheckResults } from '@/lib/domain/checks/check-rules';
import {
  describeCheckChange,
  formatCheckValue,
  formatDatedResult,
} from '@/lib/domain/explanations/check-text';
import { formatDate } from '@/lib/domain/format';
import type { CheckComparison } from '@/lib/domain/reports/period-report';
import { useUser } from '@/lib/state/context';

export function CheckComparisonCard({ current, previous }: CheckComparison): ReactNode {
  const { units } = useUser().records.profile;
  const title = CHECK_LABELS[current.type];
  const icon = METRIC_ICONS[current.type];

  if (current.unable || !previous) {
    const value = formatCheckValue(current, units);
    const subtitle = current.unable ? value : `${value}, your first result`;
    return <ListCard {...icon} title={title} subtitle={subtitle} />;
  }

  const { direction } = compareCheckResults(previous, current);
  const change = describeCheckChange(previous, current, units);
  const results = [previous, current];
  return (
    <Card
      label={joinLabel(title, change, ...results.map((result) => formatDatedResult(result, units)))}
    >
      <CardHeader {...CHECK_CHANGE_ICONS[direction]} title={title} subtitle={change} />
      <Column gap="xs">
        {results.map((result) => (
          <Row key={result.id} spaced gap="xs">
            <Text variant="secondary">{formatDate(result.takenAt, 'shortMonthDayYear')}</Text>
            <Text variant="label" color={result === current ? 'textPrimary' : 'textSecondary'}>
              {formatCheckValue(result, units)}
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
