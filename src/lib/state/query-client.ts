import { QueryClient } from '@tanstack/react-query';

/** Every query and mutation is local to the phone, so none waits for a network or retries. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
