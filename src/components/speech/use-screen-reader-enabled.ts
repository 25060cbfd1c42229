import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/lib/state/context';

/** Returns undefined until the system has answered. */
export function useScreenReaderEnabled(): boolean | undefined {
  const { screenReader } = useServices();
  return useQuery({ queryKey: ['screenReaderEnabled'], queryFn: screenReader.isEnabled }).data;
}
