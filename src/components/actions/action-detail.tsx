import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { getActionIcon } from '@/components/icons';
import { DoctorNotesCard } from '@/components/safety/doctor-notes-card';
import { SourceLink } from '@/components/sources/source-link';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Divider } from '@/components/ui/divider';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { type ActionDefinition, DOCTOR_ACTION_KEY } from '@/lib/content/actions/action-definition';
import { DOMAIN_LABELS } from '@/lib/content/labels';
import { describeActionReason, formatActionSchedule } from '@/lib/domain/explanations/action-text';
import { useUser, useWeekdayIndex } from '@/lib/state/context';

import { ActionCheckbox } from './action-checkbox';
import { ActionFooter } from './action-footer';
import { ActionInstructions } from './action-instructions';
import { WeeklyProgressIndicator } from './weekly-progress-indicator';

function getSubtitle(definition: ActionDefinition): string {
  if (definition.key === DOCTOR_ACTION_KEY) return 'Before you exercise again';
  const level = definition.difficultyLevel ? `, level ${definition.difficultyLevel} of 3` : '';
  return `${DOMAIN_LABELS[definition.domains[0]]}${level}. ${formatActionSchedule(definition)}.`;
}

export function ActionDetail({
  definition,
  isSwap,
}: {
  definition: ActionDefinition;
  isSwap: boolean;
}): ReactNode {
  const { actions, records } = useUser();
  const today = useWeekdayIndex();
  const action = actions.find(({ actionKey }) => actionKey === definition.key);
  const icon = getActionIcon(definition);

  return (
    <Screen
      title={definition.title}
      subtitle={getSubtitle(definition)}
      footer={action && <ActionFooter action={action} />}
    >
      {isSwap && (
        <Notice
          icon={Repeat}
          color="primary"
          message="Here is your swap. If it doesn’t suit you either, you can swap again."
        />
      )}
      {definition.key === DOCTOR_ACTION_KEY && <DoctorNotesCard />}
      <ActionInstructions action={definition} />
      {action && definition.daysPerWeek > 1 && (
        <Section
          title="This week"
          detail={
            action.state === 'done'
              ? undefined
              : `${action.loggedWeekdays.length} of ${definition.daysPerWeek} days`
          }
        >
          <Card tint={icon.color}>
            <CardHeader
              {...icon}
              title={action.state === 'done' ? 'Complete' : 'Did it today?'}
              trailing={<ActionCheckbox action={action} />}
            />
            <WeeklyProgressIndicator
              loggedWeekdays={action.loggedWeekdays}
              color={icon.color}
              today={today}
            />
          </Card>
        </Section>
      )}
      <Section title="Why this helps">
        <Card>
          {action && <Text variant="bodyStrong">{describeActionReason(action, records)}</Text>}
          <Text color="textSecondary">{definition.benefit}</Text>
          <Divider />
          <SourceLink sourceKey={definition.sourceKey} />
        </Card>
      </Section>
    </Screen>
  );
}
