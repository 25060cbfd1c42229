import { CHECK_DEFINITIONS, type Trial } from '@/lib/content/checks';
import type { CheckType } from '@/lib/content/taxonomy';

export type RunnerPhase = 'safety' | 'instructions' | 'ready' | 'timing' | 'verdict' | 'entry';

export interface RunnerState {
  type: CheckType;
  phase: RunnerPhase;
  trialIndex: number;
  /** Prefills the entry form: the stages passed, or the seconds of each leg. */
  measuredValues: number[];
  wasDiscarded: boolean;
}

export type RunnerEvent =
  | { name: 'reset'; phase: 'safety' | 'instructions' | 'entry' }
  | { name: 'start' }
  | { name: 'timerEnded'; elapsedSeconds: number }
  | { name: 'stageJudged'; isPassed: boolean }
  | { name: 'discard' };

export function createRunnerState(type: CheckType): RunnerState {
  return { type, phase: 'safety', trialIndex: 0, measuredValues: [], wasDiscarded: false };
}

export function reduceRunnerState(state: RunnerState, event: RunnerEvent): RunnerState {
  const { type, phase, trialIndex } = state;
  const trialCount = CHECK_DEFINITIONS[type].trials.length;
  const afterTrial: RunnerState =
    trialIndex + 1 < trialCount
      ? { ...state, phase: 'ready', trialIndex: trialIndex + 1 }
      : { ...state, phase: 'entry' };

  switch (event.name) {
    case 'reset':
      return { ...createRunnerState(type), phase: event.phase };
    case 'discard':
      return { ...createRunnerState(type), phase: 'instructions', wasDiscarded: true };
    case 'start':
      return { ...state, phase: phase === 'instructions' && trialCount > 1 ? 'ready' : 'timing' };
    case 'timerEnded':
      if (phase !== 'timing') return state;
      if (type === 'balance4') return { ...state, phase: 'verdict' };
      return type === 'singleLeg'
        ? { ...afterTrial, measuredValues: [...state.measuredValues, event.elapsedSeconds] }
        : afterTrial;
    case 'stageJudged':
      if (phase !== 'verdict' && phase !== 'timing') return state;
      return event.isPassed
        ? { ...afterTrial, measuredValues: [trialIndex + 1] }
        : { ...state, phase: 'entry', measuredValues: [trialIndex] };
  }
}

export function getCurrentTrial({ type, trialIndex }: RunnerState): Trial {
  const trial = CHECK_DEFINITIONS[type].trials[trialIndex];
  if (!trial) throw new RangeError(`Check "${type}" has no trial at trialIndex ${trialIndex}`);
  return trial;
}
