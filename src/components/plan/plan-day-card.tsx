import Coffee from 'lucide-react-native/icons/coffee';
import { Fragment, type ReactNode } from 'react';

import { ActionCheckbox } from '@/components/actions/action-checkbox';
import { getActionIcon } from '@/components/icons';
import { joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { Divider } from '@/components/ui/divider';
import { IconTile } from '@/components/ui/icon-tile';
import { ListCard } from '@/components/ui/list-card';
import { navigateToAction } from '@/components/ui/navigation';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { WEEKDAY_NAMES, type WeekdayIndex } from '@/lib/domain/calendar';
import { formatTotalMinutes } from '@/lib/domain/plan/plan-text';
import type { ActionSchedule } from '@/lib/domain/plan/schedule-week';
import { useWeekdayIndex } from '@/lib/state/context';
import { useTheme } from '@/lib/theme/theme';

interface SessionLinkProps {
  session: ActionSchedule;
  weekday: WeekdayIndex;
}

function SessionLink({ session, weekday }: SessionLinkProps): ReactNode {
  const { isLargeText } = useTheme();
  const { action, definition } = session;
  const detail = action.loggedWeekdays.includes(weekday) ? 'Done' : formatTotalMinutes([session]);

  return (
    <Touchable
      label={joinLabel(`${WEEKDAY_NAMES[weekday]}: ${definition.title}`, detail)}
      accessibilityHint="Shows the steps"
      onPress={() => navigateToAction(definition.key)}
    >
      <Row>
        {!isLargeText && <IconTile {...getActionIcon(definition)} size={44} />}
        <Column gap="none" fill>
          <Text variant="bodyStrong">{definition.title}</Text>
          <Text variant="secondary">{detail}</Text>
        </Column>
      </Row>
    </Touchable>
  );
}

interface PlanDayCardProps {
  weekday: WeekdayIndex;
  sessions: readonly ActionSchedule[];
}

/** The sessions of one day. Today's can be logged. */
export function PlanDayCard({ weekday, sessions }: PlanDayCardProps): ReactNode {
  const { isLargeText } = useTheme();
  const isToday = useWeekdayIndex() === weekday;
  if (isToday && sessions.length === 0)
    return (
      <ListCard
        highlighted
        icon={Coffee}
        title="Today is a day off"
        subtitle="Rest is part of the plan"
      />
    );

  return (
    <Card tint={isToday ? 'primary' : undefined}>
      <Row spaced gap="xs">
        <Text role="heading" variant="cardTitle" color={isToday ? 'primary' : 'textPrimary'}>
          {isToday ? 'Today' : WEEKDAY_NAMES[weekday]}
        </Text>
        <Text variant="secondary">
          {sessions.length > 0 ? formatTotalMinutes(sessions) : 'A day off'}
        </Text>
      </Row>
      {sessions.map((session) => (
        <Fragment key={session.action.id}>
          {isLargeText && <Divider />}
          <Row gap="sm">
            <Column fill>
              <SessionLink session={session} weekday={weekday} />
            </Column>
            {isToday && <ActionCheckbox action={session.action} />}
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}
