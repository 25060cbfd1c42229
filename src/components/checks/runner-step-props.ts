import type { NavigationBarProps } from '@/components/ui/navigation-bar';
import type { RunnerEvent, RunnerState } from '@/lib/domain/checks/runner-state';
import type { CheckResultInput } from '@/lib/state/commands/checks';

/** What the check runner passes to the screen of each phase. */
export interface RunnerStepProps {
  state: RunnerState;
  dispatch: (event: RunnerEvent) => void;
  navigationBar: NavigationBarProps;
  onSave: (input: CheckResultInput) => void;
}
