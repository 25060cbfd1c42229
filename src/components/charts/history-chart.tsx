import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { extent } from 'simple-statistics';

import { getImageProps, joinLabel } from '@/components/ui/accessibility';
import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { countDaysSince } from '@/lib/domain/calendar';
import { formatCount, formatDate } from '@/lib/domain/format';
import type { ColorToken } from '@/lib/theme/palettes';
import { createStylesHook } from '@/lib/theme/theme';
import { SPACING } from '@/lib/theme/tokens';

import { ChartLine, type PlotPoint } from './chart-line';
import { getHistorySegments, type HistoryPoint, selectMarkerPoints } from './history-series';

interface HistoryChartProps {
  /** Names the series in the text equivalent. */
  name: string;
  /** Ascending by time. */
  points: readonly HistoryPoint[];
  color: ColorToken;
  formatValue: (value: number) => string;
  /** The value axis. Defaults to the extent of the plotted values and the reference. */
  valueRange?: [number, number];
  /** A dashed horizontal line, with its legend. */
  reference?: { value: number; label: string };
  /** The line breaks where two points are more days apart than this. */
  maxGapDays?: number;
}

function describeSeries(
  { name, points, formatValue, reference }: HistoryChartProps,
  gapCount: number,
): string {
  const ends = points.length > 1 ? [...points.slice(0, 1), ...points.slice(-1)] : points;
  const endsText = ends
    .map(({ time, value }) => `${formatValue(value)} on ${formatDate(time, 'monthDayYear')}`)
    .join(' to ');
  const [lowest, highest] = extent(points.map(({ value }) => value));
  return joinLabel(
    `Chart of ${name}: ${endsText}`,
    points.length > 2 && `Lowest ${formatValue(lowest)}, highest ${formatValue(highest)}`,
    gapCount > 0 && `${formatCount(gapCount, 'gap')} with no data`,
    reference?.label,
  );
}

/** A value over time, legible from no points to many years of them. */
export function HistoryChart(props: HistoryChartProps): ReactNode {
  const { points, color, formatValue, valueRange, reference, maxGapDays = Infinity } = props;
  const styles = useStyles();
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) {
    return (
      <Column gap="sm" centered style={styles.empty}>
        <Icon icon={ChartSpline} size={32} />
        <Text variant="secondary" centered>
          Nothing to chart for this period yet.
        </Text>
      </Column>
    );
  }

  const segments = getHistorySegments(points, maxGapDays);
  const plottedValues = [...segments.flat(), ...(reference ? [reference] : [])].map(
    ({ value }) => value,
  );
  const [minValue, maxValue] = valueRange ?? extent(plottedValues);
  const getFraction = (value: number, min: number, max: number): number =>
    max === min ? 0.5 : (value - min) / (max - min);
  // The margins keep the stroke and markers inside the plot.
  const getY = (value: number): number => 0.93 - 0.86 * getFraction(value, minValue, maxValue);
  const toPlotPoint = ({ time, value }: HistoryPoint): PlotPoint => ({
    x: 0.03 + 0.94 * getFraction(time, first.time, last.time),
    y: getY(value),
  });
  const axisLabels = [...new Set([maxValue, minValue].map((value) => formatValue(value)))];
  const datePattern =
    countDaysSince(first.time, new Date(last.time)) > 300 ? 'shortMonthYear' : 'shortMonthDay';
  const dateLabels = [...new Set([first, last].map(({ time }) => formatDate(time, datePattern)))];

  return (
    <Column gap="sm" {...getImageProps(describeSeries(props, segments.length - 1))}>
      <View style={styles.body}>
        <View style={[styles.valueAxis, axisLabels.length === 1 && styles.centered]}>
          {axisLabels.map((label) => (
            <Text key={label} variant="chartLabel" color="textSecondary">
              {label}
            </Text>
          ))}
        </View>
        <Column gap="xs" style={styles.fill}>
          <View style={styles.plot}>
            {reference && (
              <ChartLine
                dashed
                strokeWidth={2}
                color="textSecondary"
                points={[0, 1].map((x) => ({ x, y: getY(reference.value) }))}
              />
            )}
            <ChartLine
              filled
              color={color}
              points={segments.flatMap((segment) => [...segment.map(toPlotPoint), null])}
              markers={selectMarkerPoints(segments).map(toPlotPoint)}
            />
          </View>
          <View style={[styles.dateAxis, dateLabels.length === 1 && styles.centered]}>
            {dateLabels.map((label) => (
              <Text key={label} variant="chartLabel" color="textSecondary">
                {label}
              </Text>
            ))}
          </View>
        </Column>
      </View>
      {reference && <Text variant="secondary">{`Dotted line: ${reference.label}`}</Text>}
    </Column>
  );
}

const PLOT_HEIGHT = 140;

const useStyles = createStylesHook(({ colors }) => ({
  empty: { paddingVertical: SPACING.xl },
  body: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
  valueAxis: { height: PLOT_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: {
    height: PLOT_HEIGHT,
    borderLeftWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.cardBorder,
  },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  centered: { justifyContent: 'center' },
}));
