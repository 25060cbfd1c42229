import { useCallback, useRef } from 'react';

import { useRuntime } from './context';
import { type Runtime, setErrorMessage } from './runtime';

export const SAVE_ERROR_MESSAGE = 'That didn’t save, and nothing was changed. Please try again.';

type Command<Args extends unknown[], Result> = (runtime: Runtime, ...args: Args) => Result;
type CommandOutcome<Result> = { ok: true; value: Result } | { ok: false };

/** Binds a synchronous command to the runtime. A failure shows the error banner. */
export function useCommand<Args extends unknown[], Result>(
  command: Command<Args, Result>,
): (...args: Args) => CommandOutcome<Result> {
  const runtime = useRuntime();
  return useCallback(
    (...args) => {
      try {
        const value = command(runtime, ...args);
        setErrorMessage(runtime, null);
        return { ok: true, value };
      } catch (error) {
        console.warn(`Command ${command.name} failed`, error);
        setErrorMessage(runtime, SAVE_ERROR_MESSAGE);
        return { ok: false };
      }
    },
    [command, runtime],
  );
}

/** Binds the command that ends a form. After one success it ignores calls, so a double tap saves once. */
export function useSubmitCommand<Args extends unknown[], Result>(
  command: Command<Args, Result>,
  onSuccess: (result: Result) => void,
): (...args: Args) => void {
  const executeCommand = useCommand(command);
  const hasSucceededRef = useRef(false);
  return (...args) => {
    if (hasSucceededRef.current) return;
    const outcome = executeCommand(...args);
    hasSucceededRef.current = outcome.ok;
    if (outcome.ok) onSuccess(outcome.value);
  };
}
