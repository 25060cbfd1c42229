import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { ColorToken } from '@/lib/theme/palettes';
import { useTheme } from '@/lib/theme/theme';

interface RadialGlowProps {
  color: ColorToken | 'backgroundTint';
  opacity?: number;
}

/** Fills its parent with an ellipse of `color` that fades out toward the edges. */
export function RadialGlow({ color, opacity = 0.22 }: RadialGlowProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={colors[color]} stopOpacity={opacity} />
          <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
