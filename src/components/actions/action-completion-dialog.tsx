import type { ReactNode } from 'react';

import { getActionIcon } from '@/components/icons';
import { EndPauseSheet } from '@/components/safety/end-pause-sheet';
import { CompletionDialog } from '@/components/ui/completion-dialog';
import { DOCTOR_ACTION_KEY } from '@/lib/content/actions/action-definition';
import { getAction } from '@/lib/content/actions/action-library';
import type { WeeklyAction } from '@/lib/domain/entities';
import { describeActionReason } from '@/lib/domain/explanations/action-text';
import { useUser } from '@/lib/state/context';

/** Follows the completion of `action`. After the doctor action it offers to end the pause. */
export function ActionCompletionDialog({
  action,
  onClose,
}: {
  action: WeeklyAction;
  onClose: () => void;
}): ReactNode {
  const { actions, records } = useUser();
  if (action.actionKey === DOCTOR_ACTION_KEY) return <EndPauseSheet onClose={onClose} />;

  const definition = getAction(action.actionKey);
  return (
    <CompletionDialog
      {...getActionIcon(definition)}
      title={
        actions.every(({ state }) => state === 'done') ? 'Your week is complete' : 'Nicely done'
      }
      message={`You finished “${definition.title}.” ${describeActionReason(action, records)}`}
      onClose={onClose}
    />
  );
}
