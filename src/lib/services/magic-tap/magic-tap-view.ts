import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

/**
 * A view that calls `onActivate` on VoiceOver's two-finger double tap. React Native 0.86 never calls
 * a View's `onMagicTap`, because its native side reads a prop with a different name.
 */
export type MagicTapComponent = ComponentType<ViewProps & { onActivate?: () => void }>;
