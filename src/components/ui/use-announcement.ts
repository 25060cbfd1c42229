import { useEffect } from 'react';

import { useServices } from '@/lib/state/context';

/** Reads `message` through the screen reader when it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message) screenReader.announce(message);
  }, [message, screenReader]);
}
