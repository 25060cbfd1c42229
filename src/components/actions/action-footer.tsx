import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { navigateBack } from '@/components/ui/navigation';
import { Row } from '@/components/ui/row';
import { getAction } from '@/lib/content/actions/action-library';
import { canDeclineAction } from '@/lib/domain/actions/action-history';
import type { WeeklyAction } from '@/lib/domain/entities';
import { markActionDone } from '@/lib/state/commands/actions';
import { useUser } from '@/lib/state/context';
import { useCommand } from '@/lib/state/use-command';

import { ActionCompletionDialog } from './action-completion-dialog';
import { DeclineSheet } from './decline-sheet';

function showReplacement(actionKey: string | null): void {
  if (actionKey) router.replace(`/action/${actionKey}?swapped=true`);
  else navigateBack();
}

/** "Done" and "Not for me", for one of this week's actions. */
export function ActionFooter({ action }: { action: WeeklyAction }): ReactNode {
  const user = useUser();
  const markDone = useCommand(markActionDone);
  const [openSheet, setOpenSheet] = useState<'decline' | 'completion' | null>(null);
  const { actionKey } = action;

  function completeAction(): void {
    if (markDone(actionKey, true).ok) setOpenSheet('completion');
  }

  return (
    <>
      {action.state === 'done' ? (
        <Button
          variant="outline"
          label="Mark as not done"
          onPress={() => markDone(actionKey, false)}
        />
      ) : (
        <Row gap="sm">
          {canDeclineAction(actionKey, user) && (
            <Column fill>
              <Button
                variant="outline"
                label="Not for me"
                onPress={() => setOpenSheet('decline')}
              />
            </Column>
          )}
          <Column fill>
            <Button label="Done this week" onPress={completeAction} />
          </Column>
        </Row>
      )}
      {openSheet === 'decline' && (
        <DeclineSheet
          action={getAction(actionKey)}
          onDeclined={showReplacement}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'completion' && (
        <ActionCompletionDialog action={action} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
