import { area, curveMonotoneX, line } from 'd3-shape';
import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ColorToken } from '@/lib/theme/palettes';
import { useTheme } from '@/lib/theme/theme';

import { ChartPosition } from './chart-position';

/** Fractions of the plot's width and height, from its top left corner. */
export interface PlotPoint {
  x: number;
  y: number;
}

interface ChartLineProps {
  /** A null breaks the line. */
  points: readonly (PlotPoint | null)[];
  color: ColorToken;
  strokeWidth?: number;
  dashed?: boolean;
  /** Shades the area under the line. */
  filled?: boolean;
  /** The points to draw a dot on. */
  markers?: readonly PlotPoint[];
}

/** Close to a phone's plot size, so that stretching distorts dashes little. */
const VIEW_BOX = { width: 320, height: 140 };

/** One series, drawn over the whole of its parent. */
export function ChartLine({
  points,
  color,
  strokeWidth = 3,
  dashed = false,
  filled = false,
  markers = [],
}: ChartLineProps): ReactNode {
  const stroke = useTheme().colors[color];
  const gradientId = useId();
  const getX = (point: PlotPoint | null): number => (point?.x ?? 0) * VIEW_BOX.width;
  const getY = (point: PlotPoint | null): number => (point?.y ?? 0) * VIEW_BOX.height;
  const linePath = line(getX, getY).defined(Boolean).curve(curveMonotoneX)(points);
  const areaPath =
    filled && area(getX, VIEW_BOX.height, getY).defined(Boolean).curve(curveMonotoneX)(points);

  return (
    <>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={stroke} stopOpacity={0.3} />
            <Stop offset={1} stopColor={stroke} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {areaPath ? <Path d={areaPath} fill={`url(#${gradientId})`} /> : null}
        {linePath ? (
          <Path
            d={linePath}
            fill="none"
            stroke={stroke}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={dashed ? '1 7' : undefined}
            vectorEffect="non-scaling-stroke"
          />
        ) : null}
      </Svg>
      {markers.map((point, index) => (
        <ChartPosition key={index} {...point}>
          <View style={[styles.marker, { backgroundColor: stroke }]} />
        </ChartPosition>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ marker: { width: 11, height: 11, borderRadius: 6 } });
