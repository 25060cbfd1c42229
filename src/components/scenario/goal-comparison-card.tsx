import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProChip } from '@/components/billing/pro-chip';
import { TrajectoryChart } from '@/components/charts/trajectory-chart';
import { getGoalIcon } from '@/components/icons';
import { StatusChip } from '@/components/trajectory/status-chip';
import { getGroupProps, joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Column } from '@/components/ui/column';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { ListCard } from '@/components/ui/list-card';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { LOCKED_LABEL, NO_DATA_LABEL, STATUS_LABELS } from '@/lib/content/labels';
import { formatList } from '@/lib/domain/format';
import { getGoalTitle } from '@/lib/domain/goals/goal-rules';
import { formatScenarioAge } from '@/lib/domain/scenario/scenario-text';
import type { GoalComparison, PointComparison } from '@/lib/domain/scenario/simulate-scenario';
import { useUser } from '@/lib/state/context';
import { SPACING } from '@/lib/theme/tokens';

import { ScoreChange } from './score-change';

function ComparisonRow({ before, after }: PointComparison): ReactNode {
  const ageLabel = formatScenarioAge(after.age, useUser().evaluation.age);
  const label = joinLabel(
    ageLabel,
    `Without the change: ${STATUS_LABELS[before.status]}, ${before.score}`,
    `With it: ${STATUS_LABELS[after.status]}, ${after.score}`,
  );
  return (
    <Column gap="sm" {...getGroupProps(label)}>
      <Row spaced gap="xs">
        <Text variant="bodyStrong">{ageLabel}</Text>
        <ScoreChange before={before.score} after={after.score} />
      </Row>
      <View style={styles.statuses}>
        {before.status === after.status ? (
          <Text variant="secondary">Stays</Text>
        ) : (
          <>
            <StatusChip status={before.status} />
            <Icon icon={ArrowRight} size={18} />
          </>
        )}
        <StatusChip status={after.status} />
      </View>
    </Column>
  );
}

export function GoalComparisonCard({ goal, points, lockedAges }: GoalComparison): ReactNode {
  const title = getGoalTitle(goal, useUser().records.profile.units);
  const icon = getGoalIcon(goal.presetKey);
  if (points.length === 0) return <ListCard {...icon} title={title} subtitle={NO_DATA_LABEL} />;

  const lockedLabel = `At ${formatList(lockedAges.map(String))}`;
  return (
    <Card tint={icon.color}>
      <CardHeader {...icon} title={title} subtitle={`Until age ${goal.targetAge}`} />
      <TrajectoryChart
        ages={points.map(({ after }) => after.age)}
        points={points.map(({ after }) => after)}
        baselinePoints={points.map(({ before }) => before)}
      />
      <Text variant="secondary">Dotted line: if nothing changes</Text>
      {points.map((point) => (
        <Fragment key={point.after.age}>
          <Divider />
          <ComparisonRow {...point} />
        </Fragment>
      ))}
      {lockedAges.length > 0 && (
        <>
          <Divider />
          <Row spaced {...getGroupProps(joinLabel(lockedLabel, LOCKED_LABEL))}>
            <Text variant="bodyStrong">{lockedLabel}</Text>
            <ProChip />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  statuses: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
