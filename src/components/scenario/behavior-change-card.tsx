import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { DOMAIN_ICONS } from '@/components/icons';
import { SourceLink } from '@/components/sources/source-link';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Column } from '@/components/ui/column';
import { Divider } from '@/components/ui/divider';
import { navigateToAction } from '@/components/ui/navigation';
import { Text } from '@/components/ui/text';
import { BEHAVIOR_CHANGES, type BehaviorChangeKey } from '@/lib/content/behavior-changes';
import { formatActionSchedule } from '@/lib/domain/explanations/action-text';
import { getActionOffer } from '@/lib/domain/scenario/scenario-actions';
import { describeStudy } from '@/lib/domain/scenario/scenario-text';
import { selectAction } from '@/lib/state/commands/actions';
import { useAppState, useUser } from '@/lib/state/context';
import { useCommand } from '@/lib/state/use-command';

function ActionOfferSection({ changeKey }: { changeKey: BehaviorChangeKey }): ReactNode {
  const hasThreeActions = useAppState((state) => state.access.threeActions);
  const offer = getActionOffer(changeKey, useUser(), hasThreeActions);
  const saveSelection = useCommand(selectAction);
  if (offer.state === 'unavailable') return <Text variant="secondary">{offer.message}</Text>;

  const { action } = offer;
  const isCurrent = offer.state === 'current';

  function acceptOffer(): void {
    if (saveSelection(action.key).ok) navigateToAction(action.key);
  }

  return (
    <>
      <Column gap="none">
        <Text variant="bodyStrong">{`${isCurrent ? 'Yours this week' : 'Start with'}: ${action.title}`}</Text>
        <Text variant="secondary">{formatActionSchedule(action)}</Text>
      </Column>
      {isCurrent ? (
        <Button
          variant="outline"
          icon={CircleCheck}
          label="See the steps"
          accessibilityHint={action.title}
          onPress={() => navigateToAction(action.key)}
        />
      ) : (
        <Button
          label="Make this my action"
          accessibilityHint={action.title}
          onPress={acceptOffer}
        />
      )}
    </>
  );
}

/** The study behind one behavior change, and the weekly action that starts it. */
export function BehaviorChangeCard({ changeKey }: { changeKey: BehaviorChangeKey }): ReactNode {
  const { age } = useUser().evaluation;
  const change = BEHAVIOR_CHANGES[changeKey];
  const { title, domain, sourceKey } = change;
  return (
    <Card>
      <CardHeader {...DOMAIN_ICONS[domain]} title={title} />
      <Text variant="secondary">{describeStudy(change, age)}</Text>
      <SourceLink sourceKey={sourceKey} />
      <Divider />
      <ActionOfferSection changeKey={changeKey} />
    </Card>
  );
}
