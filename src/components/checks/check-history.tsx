import Trash2 from 'lucide-react-native/icons/trash-2';
import { Fragment, type ReactNode, useState } from 'react';

import { HistoryChart } from '@/components/charts/history-chart';
import { METRIC_ICONS } from '@/components/icons';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Divider } from '@/components/ui/divider';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { CHECK_LABELS } from '@/lib/content/labels';
import type { CheckType } from '@/lib/content/taxonomy';
import { getCheckValue } from '@/lib/domain/checks/check-rules';
import type { CheckResult } from '@/lib/domain/entities';
import { formatCheckValue, formatDatedResult } from '@/lib/domain/explanations/check-text';
import { formatMetricNumber } from '@/lib/domain/explanations/metric-text';
import { formatDate } from '@/lib/domain/format';
import { removeCheckResult } from '@/lib/state/commands/checks';
import { useUser } from '@/lib/state/context';
import { useCommand } from '@/lib/state/use-command';

const PAGE_SIZE = 4;

/** Charts and lists `results`, which are newest first, and lets the user delete any of them. */
export function CheckHistory({
  type,
  results,
}: {
  type: CheckType;
  results: readonly CheckResult[];
}): ReactNode {
  const { units } = useUser().records.profile;
  const remove = useCommand(removeCheckResult);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const [resultToDelete, setResultToDelete] = useState<CheckResult | null>(null);
  const points = results
    .filter(({ unable }) => !unable)
    .map((result) => ({ time: result.takenAt, value: getCheckValue(result) }))
    .reverse();

  return (
    <Section title="Your history">
      <Card>
        {points.length > 1 ? (
          <HistoryChart
            name={CHECK_LABELS[type]}
            points={points}
            color={METRIC_ICONS[type].color}
            valueRange={[0, Math.max(...points.map(({ value }) => value))]}
            formatValue={(value) => formatMetricNumber(type, value, units)}
          />
        ) : (
          <Text variant="secondary">Repeat this check in 4 weeks to start your chart.</Text>
        )}
        {results.slice(0, rowCount).map((result) => (
          <Fragment key={result.id}>
            <Divider />
            <Row>
              <Column gap="none" fill>
                <Text variant="bodyStrong">{formatCheckValue(result, units)}</Text>
                <Text variant="secondary">{formatDate(result.takenAt, 'monthDayYear')}</Text>
              </Column>
              <IconButton
                icon={Trash2}
                label={`Delete ${formatDatedResult(result, units)}`}
                onPress={() => setResultToDelete(result)}
              />
            </Row>
          </Fragment>
        ))}
        {results.length > rowCount && (
          <Button
            variant="text"
            label="Show earlier results"
            onPress={() => setRowCount(rowCount * 3)}
          />
        )}
      </Card>
      {resultToDelete && (
        <ConfirmSheet
          isDestructive
          title="Delete this result?"
          message={`${formatDatedResult(resultToDelete, units)}. Your scores will be worked out again without it.`}
          confirmLabel="Delete result"
          onConfirm={() => {
            if (remove(resultToDelete.id).ok) setResultToDelete(null);
          }}
          onCancel={() => setResultToDelete(null)}
        />
      )}
    </Section>
  );
}
