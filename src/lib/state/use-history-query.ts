import { type QueryKey, useQuery } from '@tanstack/react-query';

import type { Database } from '@/lib/db/database';

import { useAppState, useRuntime } from './context';

/**
 * Reads history that the store does not hold. The result is available on the first render and is
 * read again after each command. `queryKey` must identify `query` and its parameters.
 */
export function useHistoryQuery<Data extends object>(
  queryKey: QueryKey,
  query: (database: Database) => Data,
): Data {
  const { database } = useRuntime();
  const revision = useAppState((state) => state.revision);
  const runQuery = (): { rows: Data } => ({ rows: query(database) });
  return useQuery({
    queryKey: ['history', revision, ...queryKey],
    queryFn: runQuery,
    initialData: runQuery,
    staleTime: Infinity,
    gcTime: 0,
  }).data.rows;
}
