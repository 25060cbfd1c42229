import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getImageProps } from '@/components/ui/accessibility';
import { Text } from '@/components/ui/text';
import { STATUS_LABELS } from '@/lib/content/labels';
import { GOAL_STATUSES } from '@/lib/content/taxonomy';
import type { TrajectoryPoint } from '@/lib/domain/scoring/evaluation';
import { MIN_ON_TRACK_SCORE, MIN_STRONG_SCORE } from '@/lib/domain/scoring/projection';
import { interpolateLinear } from '@/lib/domain/scoring/statistics';
import { applyOpacity } from '@/lib/theme/palettes';
import { useTheme } from '@/lib/theme/theme';
import { SPACING } from '@/lib/theme/tokens';

import { ChartLine, type PlotPoint } from './chart-line';
import { ChartPosition } from './chart-position';

interface TrajectoryChartProps {
  /** The evenly spaced axis, ascending. It may go on past the last of `points`. */
  ages: readonly number[];
  points: readonly TrajectoryPoint[];
  /** A dashed line to compare `points` with. */
  baselinePoints?: readonly TrajectoryPoint[];
}

/** The three status bands have equal heights, so the score axis is linear within each. */
const BAND_EDGE_SCORES = [0, MIN_ON_TRACK_SCORE - 0.5, MIN_STRONG_SCORE - 0.5, 100];
const BAND_EDGE_POSITIONS = [0.96, 2 / 3, 1 / 3, 0.04];

function describePoints(points: readonly TrajectoryPoint[]): string {
  return points.map(({ age, score }) => `${score} at age ${age}`).join(', ');
}

export function TrajectoryChart({ ages, points, baselinePoints }: TrajectoryChartProps): ReactNode {
  const { colors } = useTheme();
  const getX = (age: number): number => ages.indexOf(age) / Math.max(1, ages.length - 1);
  const toPlotPoint = ({ age, score }: TrajectoryPoint): PlotPoint => ({
    x: getX(age),
    y: interpolateLinear(BAND_EDGE_SCORES, BAND_EDGE_POSITIONS, score),
  });
  const plotPoints = points.map(toPlotPoint);
  const baselineText = baselinePoints
    ? ` Without the change: ${describePoints(baselinePoints)}.`
    : '';

  return (
    <View
      {...getImageProps(
        `Chart of the estimated score out of 100: ${describePoints(points)}.${baselineText}`,
      )}
    >
      <View style={styles.bands}>
        {GOAL_STATUSES.map((status) => (
          <View
            key={status}
            style={[styles.band, { backgroundColor: applyOpacity(colors[status], 0.07) }]}
          >
            <Text variant="chartLabel" color={status}>
              {STATUS_LABELS[status]}
            </Text>
          </View>
        ))}
        <View style={[StyleSheet.absoluteFill, styles.plotInsets]}>
          {baselinePoints && (
            <ChartLine dashed points={baselinePoints.map(toPlotPoint)} color="textSecondary" />
          )}
          <ChartLine
            filled={!baselinePoints}
            points={plotPoints}
            markers={plotPoints}
            color="primary"
          />
        </View>
      </View>
      <View style={[styles.axis, styles.plotInsets]}>
        {ages.map((age) => (
          <ChartPosition key={age} x={getX(age)}>
            <Text variant="chartLabel" color="textSecondary">
              {age}
            </Text>
          </ChartPosition>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bands: { gap: 2 },
  band: {
    height: 38,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.sm,
    borderRadius: 8,
  },
  plotInsets: { marginLeft: 16, marginRight: 98 },
  axis: { height: 24, marginTop: SPACING.xs },
});
