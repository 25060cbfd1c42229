import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { Fragment, type ReactNode } from 'react';

import { InputStepButton } from '@/components/abilities/input-step-button';
import { ProChip } from '@/components/billing/pro-chip';
import { TrajectoryChart } from '@/components/charts/trajectory-chart';
import { DOMAIN_ICONS, getGoalIcon } from '@/components/icons';
import { getGroupProps, joinLabel } from '@/components/ui/accessibility';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Chip } from '@/components/ui/chip';
import { Column } from '@/components/ui/column';
import { Divider } from '@/components/ui/divider';
import { navigateToDomain } from '@/components/ui/navigation';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { DOMAIN_LABELS, LOCKED_LABEL, NO_DATA_LABEL, STATUS_LABELS } from '@/lib/content/labels';
import type { Goal } from '@/lib/domain/entities';
import {
  describeEstimateBasis,
  describeStatusReason,
  formatAgeLabel,
} from '@/lib/domain/explanations/trajectory-text';
import { getGoalTitle } from '@/lib/domain/goals/goal-rules';
import { listMissingSteps } from '@/lib/domain/input-steps';
import type { GoalProjection, GoalTrajectory } from '@/lib/domain/scoring/evaluation';
import { getTrajectoryRows } from '@/lib/domain/scoring/trajectory';
import { useAppState, useUser } from '@/lib/state/context';

import { StatusChip } from './status-chip';

function ProjectionDetails({
  goal,
  projection,
}: {
  goal: Goal;
  projection: GoalProjection;
}): ReactNode {
  const { age: currentAge, domains } = useUser().evaluation;
  const canSeeAllDecades = useAppState((state) => state.access.allDecades);
  const rows = getTrajectoryRows(projection.points, currentAge, canSeeAllDecades);
  const visiblePoints = rows.flatMap(({ point }) => point ?? []);
  const { reasonDomain, trend } = projection;
  const basis = describeEstimateBasis(goal, trend, domains);

  return (
    <>
      <TrajectoryChart ages={rows.map(({ age }) => age)} points={visiblePoints} />
      {basis ? <Text variant="secondary">{basis}</Text> : null}
      {rows.map(({ age, point }) => {
        const label =
          formatAgeLabel(age, currentAge) + (age === goal.targetAge ? ', your target' : '');
        const reason = point && describeStatusReason(point, reasonDomain, currentAge);
        return (
          <Fragment key={age}>
            <Divider />
            <Column
              gap="xs"
              {...getGroupProps(
                joinLabel(label, point ? STATUS_LABELS[point.status] : LOCKED_LABEL, reason),
              )}
            >
              <Row spaced>
                <Text variant="bodyStrong">{label}</Text>
                {point ? <StatusChip status={point.status} /> : <ProChip />}
              </Row>
              {reason ? <Text variant="secondary">{reason}</Text> : null}
            </Column>
          </Fragment>
        );
      })}
      {visiblePoints.some(({ status }) => status === 'AtRisk') && (
        <Button
          variant="outline"
          icon={DOMAIN_ICONS[reasonDomain].icon}
          label={`${DOMAIN_LABELS[reasonDomain]}: what helps`}
          onPress={() => navigateToDomain(reasonDomain)}
        />
      )}
    </>
  );
}

function MissingDataDetails({ goal }: { goal: Goal }): ReactNode {
  const { domains } = useUser().evaluation;
  const [nextStep] = listMissingSteps(goal, domains);
  return (
    <>
      <Row>
        <Chip icon={CircleDashed} label={NO_DATA_LABEL} />
      </Row>
      <Text variant="secondary">{describeEstimateBasis(goal, 0, domains)}</Text>
      {nextStep && <InputStepButton step={nextStep} />}
    </>
  );
}

export function GoalTrajectoryCard({ goal, projection }: GoalTrajectory): ReactNode {
  const { records } = useUser();
  const icon = getGoalIcon(goal.presetKey);

  return (
    <Card tint={icon.color}>
      <CardHeader
        {...icon}
        title={getGoalTitle(goal, records.profile.units)}
        subtitle={`Until age ${goal.targetAge}`}
      />
      {projection ? (
        <ProjectionDetails goal={goal} projection={projection} />
      ) : (
        <MissingDataDetails goal={goal} />
      )}
    </Card>
  );
}
