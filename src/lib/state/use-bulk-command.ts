import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRuntime } from './context';
import type { Runtime } from './runtime';

/**
 * Binds a command that handles every row, and so blocks the JavaScript thread for a noticeable
 * time. The command starts in a later task, after the pending state has rendered.
 */
export function useBulkCommand<Result, Input = void>(
  command: (runtime: Runtime, input: Input) => Result | Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: async (input) => {
      await new Promise((resolve) => setTimeout(resolve, 0));
      return command(runtime, input);
    },
    // The input or result can hold the whole database, so the cache must not keep it.
    gcTime: 0,
  });
}
