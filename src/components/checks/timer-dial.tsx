import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { RadialGlow } from '@/components/ui/radial-glow';
import { Text } from '@/components/ui/text';
import type { ColorToken } from '@/lib/theme/palettes';
import { useTheme } from '@/lib/theme/theme';

const SIZE = 230;
const STROKE_WIDTH = 15;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

interface TimerDialProps {
  seconds: number;
  caption: string;
  /** The filled part of the ring, from 0 to 1. */
  fraction: number;
  color: ColorToken;
}

export function TimerDial({ seconds, caption, fraction, color }: TimerDialProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible role="timer" aria-label={`${seconds} ${caption}`} style={styles.dial}>
      <RadialGlow color={color} />
      <Svg aria-hidden width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.cardBorder} />
        <Circle
          {...RING}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
          transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}
        />
      </Svg>
      <Text variant="numberDisplay">{seconds}</Text>
      <Text variant="chartLabel" color="textSecondary">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
