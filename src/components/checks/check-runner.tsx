import { type ComponentType, type ReactNode, useReducer } from 'react';

import { useSystemBack } from '@/components/ui/use-system-back';
import { CHECK_DEFINITIONS } from '@/lib/content/checks';
import type { CheckType } from '@/lib/content/taxonomy';
import {
  createRunnerState,
  reduceRunnerState,
  type RunnerPhase,
} from '@/lib/domain/checks/runner-state';
import { saveCheckResult } from '@/lib/state/commands/checks';
import { useSubmitCommand } from '@/lib/state/use-command';

import { EntryStep } from './entry-step';
import { InstructionsStep } from './instructions-step';
import { ReadyStep } from './ready-step';
import type { RunnerStepProps } from './runner-step-props';
import { SafetyStep } from './safety-step';
import { TimingStep } from './timing-step';
import { VerdictStep } from './verdict-step';

const PHASES: Record<RunnerPhase, { Step: ComponentType<RunnerStepProps>; stepNumber: number }> = {
  safety: { Step: SafetyStep, stepNumber: 1 },
  instructions: { Step: InstructionsStep, stepNumber: 2 },
  ready: { Step: ReadyStep, stepNumber: 3 },
  timing: { Step: TimingStep, stepNumber: 3 },
  verdict: { Step: VerdictStep, stepNumber: 3 },
  entry: { Step: EntryStep, stepNumber: 4 },
};

/** Guides the user through any of the four checks and saves the result. */
export function CheckRunner({
  type,
  onSaved,
}: {
  type: CheckType;
  onSaved: () => void;
}): ReactNode {
  const [state, dispatch] = useReducer(reduceRunnerState, type, createRunnerState);
  const save = useSubmitCommand(saveCheckResult, onSaved);
  const { Step, stepNumber } = PHASES[state.phase];
  const stepCount = CHECK_DEFINITIONS[type].trials.length > 0 ? 4 : 3;

  const showPreviousStep = (): void =>
    dispatch(
      state.phase === 'instructions' ? { name: 'reset', phase: 'safety' } : { name: 'discard' },
    );
  const onBack = state.phase === 'safety' ? undefined : showPreviousStep;
  useSystemBack(onBack);

  return (
    <Step
      state={state}
      dispatch={dispatch}
      navigationBar={{
        onBack,
        step: { number: Math.min(stepNumber, stepCount), count: stepCount },
      }}
      onSave={save}
    />
  );
}
