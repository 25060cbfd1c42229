import { memo, type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { useTheme } from '@/lib/theme/theme';

interface LandscapeGeometry {
  height: number;
  horizonY: number;
  sun: { cx: number; cy: number; r: number };
  /** The top edges of the far, middle and near hills. */
  ridges: [string, string, string];
  /** The x, base y and scale of each tree. */
  trees: [number, number, number][];
  trail?: string;
}

const WIDTH = 390;
const TREE_PATH = 'M0-44l9 14h-5l10 14h-6l11 14h-16v8h-6v-8h-16l11-14h-6l10-14h-5z';
/** Zero-length segments that a round line cap draws as dots. */
const STARS_PATH =
  'M22 34h.1M46 14h.1M61 44h.1M88 26h.1M112 9h.1M131 38h.1M158 19h.1M183 46h.1M204 12h.1M229 31h.1M262 11h.1M352 14h.1M371 36h.1';

const GEOMETRIES = {
  banner: {
    height: 172,
    horizonY: 96,
    sun: { cx: 296, cy: 66, r: 20 },
    ridges: [
      'M0 76C34 58 62 58 98 72S168 78 204 68 280 82 322 88 372 80 390 72',
      'M0 92C50 108 110 96 170 88S280 96 330 102 376 98 390 94',
      'M0 118C70 104 150 106 220 112S340 118 390 108',
    ],
    trees: [
      [15, 116, 0.72],
      [376, 112, 0.6],
    ],
  },
  cover: {
    height: 400,
    horizonY: 230,
    sun: { cx: 296, cy: 166, r: 35 },
    ridges: [
      'M0 190C26 146 62 140 96 172S160 186 190 160 254 150 284 196 352 240 390 160',
      'M0 214C60 244 120 226 170 208S256 200 296 226 366 244 390 218',
      'M0 278C80 238 170 244 240 260S350 272 390 246',
    ],
    trees: [
      [16, 264, 0.7],
      [48, 296, 1.15],
      [343, 302, 1],
      [374, 252, 0.56],
    ],
    trail: 'M116 396C70 376 70 356 130 342S226 326 236 298 264 268 292 265',
  },
} satisfies Record<string, LandscapeGeometry>;

interface LandscapeProps {
  variant: keyof typeof GEOMETRIES;
  /** The surface under the picture, which the nearest hill fades into. */
  surface: 'background' | 'cardBackground';
}

/** Hills at sunrise. It covers its parent and is decorative. */
export const Landscape = memo(function Landscape({ variant, surface }: LandscapeProps): ReactNode {
  const { colors } = useTheme();
  const { landscape } = colors;
  const id = useId();
  const { height, horizonY, sun, ridges, trees, trail }: LandscapeGeometry = GEOMETRIES[variant];
  const hillFills = [landscape.farHill, landscape.middleHill, `url(#${id}ground)`];

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${height}`}
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={`${id}sky`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={landscape.skyTop} />
          <Stop offset={0.58} stopColor={landscape.skyMiddle} />
          <Stop offset={1} stopColor={landscape.horizon} />
        </LinearGradient>
        <RadialGradient id={`${id}halo`}>
          <Stop offset={0.2} stopColor={landscape.sun} stopOpacity={0.7} />
          <Stop offset={0.55} stopColor={landscape.horizon} stopOpacity={0.3} />
          <Stop offset={1} stopColor={landscape.horizon} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={`${id}ground`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={landscape.nearHill} />
          <Stop offset={0.85} stopColor={colors[surface]} />
        </LinearGradient>
      </Defs>
      <Rect width={WIDTH} height={horizonY} fill={`url(#${id}sky)`} />
      {colors.isDark && (
        <Path
          d={STARS_PATH}
          stroke={landscape.sun}
          strokeOpacity={0.55}
          strokeWidth={1.8}
          strokeLinecap="round"
          transform={`translate(0 ${(horizonY - 96) / 2})`}
        />
      )}
      <Circle {...sun} r={sun.r * 4.2} fill={`url(#${id}halo)`} />
      <Circle {...sun} fill={landscape.sun} />
      {ridges.map((ridge, index) => (
        <Path
          key={ridge}
          d={`${ridge}V${index === 2 ? height + 2 : height * 0.75}H0z`}
          fill={hillFills[index]}
        />
      ))}
      {trees.map(([x, y, scale]) => (
        <Path
          key={x}
          d={TREE_PATH}
          fill={landscape.tree}
          transform={`translate(${x} ${y}) scale(${scale})`}
        />
      ))}
      {trail ? (
        <Path
          d={trail}
          fill="none"
          stroke={colors.primary}
          strokeWidth={5}
          strokeLinecap="round"
          strokeDasharray="2 12"
        />
      ) : null}
    </Svg>
  );
});
