import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { Column } from './column';

export const DOUBLE_TAP_GUARD_MS = 400;

/** Ignores touches just after it mounts, so that the second tap of a double tap cannot skip a step. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Column gap="sm" pointerEvents={isEnabled ? 'auto' : 'box-only'}>
      {children}
    </Column>
  );
}
