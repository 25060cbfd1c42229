import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { clampNumber } from '@/lib/domain/scoring/statistics';
import { applyOpacity, type ColorToken } from '@/lib/theme/palettes';
import { createStylesHook, useTheme } from '@/lib/theme/theme';
import { RADII } from '@/lib/theme/tokens';

import { ChartPosition } from './chart-position';

interface RangeBarProps {
  value: number;
  low: number;
  high: number;
  color: ColorToken;
  formatValue: (value: number) => string;
}

/** Marks `value` on a track whose middle third is the range. The parent supplies the text equivalent. */
export function RangeBar({ value, low, high, color, formatValue }: RangeBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const valueX = clampNumber(
    0.5 + (value - (low + high) / 2) / (3 * (high - low || 1)),
    0.07,
    0.93,
  );
  const ticks =
    low === high
      ? [{ x: 0.5, tick: low }]
      : [
          { x: 1 / 3, tick: low },
          { x: 2 / 3, tick: high },
        ];

  return (
    <View style={styles.frame}>
      <View style={styles.labels}>
        <ChartPosition x={valueX}>
          <Text variant="chartLabel">You</Text>
        </ChartPosition>
      </View>
      <View style={styles.track}>
        <View style={[styles.range, { backgroundColor: applyOpacity(colors[color], 0.55) }]} />
        <ChartPosition x={valueX}>
          <View style={[styles.marker, { backgroundColor: colors[color] }]} />
        </ChartPosition>
      </View>
      <View style={styles.labels}>
        {ticks.map(({ x, tick }) => (
          <ChartPosition key={x} x={x}>
            <Text variant="chartNumber" color="textSecondary">
              {formatValue(tick)}
            </Text>
          </ChartPosition>
        ))}
        <Text variant="chartLabel" color="textSecondary">
          Less
        </Text>
        <Text variant="chartLabel" color="textSecondary">
          More
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { gap: 8 },
  labels: { minHeight: 22, flexDirection: 'row', justifyContent: 'space-between' },
  track: { alignItems: 'center', borderRadius: RADII.pill, backgroundColor: colors.cardBorder },
  range: { width: '35%', height: 16, borderRadius: RADII.pill },
  marker: {
    width: 30,
    height: 30,
    borderWidth: 4,
    borderRadius: RADII.pill,
    borderColor: colors.cardBackground,
  },
}));
