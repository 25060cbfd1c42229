import { type ReactNode, useEffect, useRef } from 'react';
import type { Text as NativeText } from 'react-native';

import { useServices } from '@/lib/state/context';

import { Text, type TextProps } from './text';

/** Longer than a screen transition, during which the system discards focus requests. */
const FOCUS_DELAY_MS = 450;

/** A heading that takes the screen reader's focus when it appears or its text changes. */
export function Title({
  children,
  ...props
}: Omit<TextProps, 'children'> & { children: string }): ReactNode {
  const { screenReader } = useServices();
  const textRef = useRef<NativeText>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (textRef.current) screenReader.focus(textRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [children, screenReader]);

  return (
    <Text ref={textRef} role="heading" variant="title" {...props}>
      {children}
    </Text>
  );
}
