import { arc } from 'd3-shape';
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

import { getCategoryColor } from './category-color';

const WIDTH = 360;
const HEIGHT = 216;
const CENTER = { x: 180, y: 182 };
const CENTER_RADIUS = 46;
const SEGMENT_START_RADIUS = 58;
const SEGMENT_LENGTH = 80;
const BAND_GAP = 2.5;
const LABEL_RADIUS = 154;
const DEGREES_PER_DAY = 23.5;
const SEGMENT_HALF_ANGLE_RADIANS = 0.15;

const FAR_HILL_PATH = `M0 176C50 166 110 186 180 184S310 164 360 178V204H0z`;
const NEAR_HILL_PATH = `M0 196C70 184 130 192 200 197S320 196 360 188V${HEIGHT + 2}H0z`;

/** Returns the clockwise angle from vertical. Thursday points straight up. */
function getAngleDegrees(weekdayIndex: number): number {
  return (weekdayIndex - 3) * DEGREES_PER_DAY;
}

const createArcPath = arc().cornerRadius(6);

/** Returns one of the `bandCount` equal bands of an upward segment, counted from the center. */
function getBandPath(bandIndex: number, bandCount: number): string {
  const bandLength = SEGMENT_LENGTH / bandCount;
  const innerRadius = SEGMENT_START_RADIUS + bandIndex * bandLength;
  const path = createArcPath({
    innerRadius,
    outerRadius: innerRadius + bandLength - BAND_GAP,
    startAngle: -SEGMENT_HALF_ANGLE_RADIANS,
    endAngle: SEGMENT_HALF_ANGLE_RADIANS,
  });
  return path ?? '';
}

/** An upward segment with one band for each of the day's categories, or an outline without any. */
function DaySegment({ day, isFuture }: { day: EffortDay; isFuture: boolean }): ReactNode {
  const { colors } = useTheme();
  if (day.categories.length === 0) {
    return (
      <Path
        d={getBandPath(0, 1)}
        fill={colors.textPrimary}
        fillOpacity={isFuture ? 0.02 : 0.09}
        stroke={colors.controlBorder}
        strokeOpacity={0.8}
        strokeDasharray={isFuture ? '3 4' : undefined}
      />
    );
  }
  return day.categories.map((category, index) => (
    <Path
      key={category}
      d={getBandPath(index, day.categories.length)}
      fill={colors[getCategoryColor(category)]}
    />
  ));
}

interface WeekRadialChartProps {
  /** Monday to Sunday. */
  days: readonly EffortDay[];
  today: LocalDate;
}

/** A sunrise with one segment for each day. The parent supplies the text equivalent. */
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
            <DaySegment day={day} isFuture={day.date > today} />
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
              {name.charAt(0)}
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
