import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { ChartPosition } from '@/components/charts/chart-position';
import { Text } from '@/components/ui/text';
import { type LocalDate, WEEKDAY_NAMES } from '@/lib/domain/calendar';
import type { EffortDay } from '@/lib/domain/reports/effort';
import { useTheme } from '@/lib/theme/theme';

import { getCategoryColor } from './effort-legend';

const WIDTH = 360;
const HEIGHT = 216;
const CENTER = { x: 180, y: 182 };
const CENTER_RADIUS = 46;
const BAR_START_RADIUS = 62;
const BAR_LENGTH = 70;
const BAR_WIDTH = 24;
const LABEL_RADIUS = 155;
const DEGREES_PER_DAY = 24;

const FAR_HILL_PATH = `M0 176C50 166 110 186 180 184S310 164 360 178V204H0z`;
const NEAR_HILL_PATH = `M0 196C70 184 130 192 200 197S320 196 360 188V${HEIGHT + 2}H0z`;

/** Returns the clockwise angle from vertical. Thursday points straight up. */
function getAngleDegrees(weekdayIndex: number): number {
  return (weekdayIndex - 3) * DEGREES_PER_DAY;
}

function getBarProps(length: number): Record<'x' | 'y' | 'width' | 'height' | 'rx', number> {
  const radius = BAR_WIDTH / 2;
  return {
    x: -radius,
    y: -BAR_START_RADIUS - length,
    width: BAR_WIDTH,
    height: length,
    rx: radius,
  };
}

/** An upward bar, divided equally among the day's categories. */
function DayBar({ day, isFuture }: { day: EffortDay; isFuture: boolean }): ReactNode {
  const { colors } = useTheme();
  const categoryCount = day.categories.length;
  if (categoryCount === 0) {
    return (
      <Rect
        {...getBarProps(BAR_LENGTH)}
        fill={colors.textPrimary}
        fillOpacity={isFuture ? 0 : 0.08}
        stroke={colors.controlBorder}
        strokeDasharray={isFuture ? '3 4' : undefined}
      />
    );
  }
  // The longest bar is drawn first, and each shorter one covers its base.
  return [...day.categories]
    .reverse()
    .map((category, index) => (
      <Rect
        key={category}
        {...getBarProps(BAR_LENGTH - ((BAR_LENGTH - BAR_WIDTH / 2) * index) / categoryCount)}
        fill={colors[getCategoryColor(category)]}
        stroke={colors.landscape.skyMiddle}
        strokeWidth={1.5}
      />
    ));
}

interface WeekRadialChartProps {
  /** Monday to Sunday. */
  days: readonly EffortDay[];
  today: LocalDate;
}

/** A sunrise with one bar for each day. The parent supplies the text equivalent. */
export function WeekRadialChart({ days, today }: WeekRadialChartProps): ReactNode {
  const { colors } = useTheme();
  const { landscape } = colors;
  const id = useId();

  return (
    <View style={styles.frame}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <RadialGradient
            id={`${id}sky`}
            gradientUnits="userSpaceOnUse"
            cx={CENTER.x}
            cy={CENTER.y}
            r={LABEL_RADIUS}
          >
            <Stop offset={0.26} stopColor={landscape.horizon} />
            <Stop offset={0.52} stopColor={landscape.skyMiddle} />
            <Stop offset={1} stopColor={colors.isDark ? landscape.skyTop : colors.backgroundTint} />
          </RadialGradient>
          <LinearGradient id={`${id}ground`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={landscape.nearHill} />
            <Stop offset={0.9} stopColor={colors.cardBackground} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT - 16} fill={`url(#${id}sky)`} />
        <Circle cx={CENTER.x} cy={CENTER.y} r={CENTER_RADIUS} fill={landscape.sun} />
        {days.map((day, index) => (
          <G
            key={day.date}
            transform={`translate(${CENTER.x} ${CENTER.y}) rotate(${getAngleDegrees(index)})`}
          >
            <DayBar day={day} isFuture={day.date > today} />
          </G>
        ))}
        <Path d={FAR_HILL_PATH} fill={landscape.middleHill} />
        <Path d={NEAR_HILL_PATH} fill={`url(#${id}ground)`} />
      </Svg>
      {WEEKDAY_NAMES.map((name, index) => {
        const angle = (getAngleDegrees(index) * Math.PI) / 180;
        return (
          <ChartPosition
            key={name}
            x={(CENTER.x + Math.sin(angle) * LABEL_RADIUS) / WIDTH}
            y={(CENTER.y - Math.cos(angle) * LABEL_RADIUS) / HEIGHT}
          >
            <Text
              variant="chartLabel"
              color={days[index]?.date === today ? 'primary' : 'textPrimary'}
            >
              {name.slice(0, 3)}
            </Text>
          </ChartPosition>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: WIDTH / HEIGHT, overflow: 'hidden' },
});
