import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getActionIcon } from '@/components/icons';
import { joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Column } from '@/components/ui/column';
import { navigateToAction } from '@/components/ui/navigation';
import { Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { DOCTOR_ACTION_KEY } from '@/lib/content/actions/action-definition';
import { getAction } from '@/lib/content/actions/action-library';
import type { WeeklyAction } from '@/lib/domain/entities';
import { formatActionSchedule } from '@/lib/domain/explanations/action-text';
import { useWeekdayIndex } from '@/lib/state/context';
import { SPACING } from '@/lib/theme/tokens';

import { ActionCheckbox } from './action-checkbox';
import { WeeklyProgressIndicator } from './weekly-progress-indicator';

function getSubtitle({ actionKey, state }: WeeklyAction): string {
  if (actionKey === DOCTOR_ACTION_KEY) return 'See what to tell them';
  return state === 'done' ? 'Complete for this week' : formatActionSchedule(getAction(actionKey));
}

export function ActionCard({ action }: { action: WeeklyAction }): ReactNode {
  const today = useWeekdayIndex();
  const definition = getAction(action.actionKey);
  const icon = getActionIcon(definition);
  const subtitle = getSubtitle(action);

  return (
    <Card tint={icon.color} style={styles.card}>
      <Row gap="sm">
        <Column fill>
          <Touchable
            label={joinLabel(definition.title, subtitle)}
            accessibilityHint="Shows the steps"
            onPress={() => navigateToAction(action.actionKey)}
          >
            <CardHeader {...icon} title={definition.title} subtitle={subtitle} />
          </Touchable>
        </Column>
        <ActionCheckbox action={action} />
      </Row>
      {definition.daysPerWeek > 1 && (
        <WeeklyProgressIndicator
          loggedWeekdays={action.loggedWeekdays}
          color={icon.color}
          today={today}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.md } });
