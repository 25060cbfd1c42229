import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import type { ColorToken } from '@/lib/theme/palettes';
import { createStylesHook, useTheme } from '@/lib/theme/theme';
import { RADII, SPRING_CONFIG } from '@/lib/theme/tokens';

/** A decorative bar for a `fraction` from 0 to 1 that nearby text also states. */
export function ProgressBar({
  fraction,
  color = 'primary',
}: {
  fraction: number;
  color?: ColorToken;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const widthStyle = useAnimatedStyle(() => ({
    width: withSpring(`${fraction * 100}%` as const, SPRING_CONFIG),
  }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { alignSelf: 'stretch', borderRadius: RADII.pill, backgroundColor: colors.cardBorder },
  fill: { height: 8, borderRadius: RADII.pill },
}));
