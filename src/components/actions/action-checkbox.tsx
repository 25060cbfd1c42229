import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { type ReactNode, useState } from 'react';

import { Icon } from '@/components/ui/icon';
import { getAction } from '@/lib/content/actions/action-library';
import type { WeeklyAction } from '@/lib/domain/entities';
import { logActionToday } from '@/lib/state/commands/actions';
import { useWeekdayIndex } from '@/lib/state/context';
import { useCommand } from '@/lib/state/use-command';

import { ActionCompletionDialog } from './action-completion-dialog';
import { CompletionCheckbox } from './completion-checkbox';

/** Logs `action` for today, or undoes that. An action completed on an earlier day shows a badge. */
export function ActionCheckbox({ action }: { action: WeeklyAction }): ReactNode {
  const today = useWeekdayIndex();
  const logToday = useCommand(logActionToday);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { title, domains } = getAction(action.actionKey);
  const isLoggedToday = action.loggedWeekdays.includes(today);
  if (action.state === 'done' && !isLoggedToday)
    return <Icon icon={BadgeCheck} color="Strong" size={40} />;

  function changeLog(isLogged: boolean): void {
    const outcome = logToday(action.actionKey, isLogged);
    setIsDialogOpen(outcome.ok && outcome.value);
  }

  return (
    <>
      <CompletionCheckbox
        label={`${title}: done today`}
        color={domains[0]}
        isChecked={isLoggedToday}
        onChange={changeLog}
      />
      {isDialogOpen && (
        <ActionCompletionDialog action={action} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
