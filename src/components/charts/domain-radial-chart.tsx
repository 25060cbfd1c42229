import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { DOMAIN_ICONS } from '@/components/icons';
import { getImageProps } from '@/components/ui/accessibility';
import { Icon } from '@/components/ui/icon';
import { RadialGlow } from '@/components/ui/radial-glow';
import { DOMAIN_LABELS, NO_DATA_LABEL } from '@/lib/content/labels';
import { DOMAINS } from '@/lib/content/taxonomy';
import type { DomainScores } from '@/lib/domain/scoring/evaluation';
import { DOMAIN_FILL_COLORS } from '@/lib/theme/palettes';
import { useTheme } from '@/lib/theme/theme';

import { ChartPosition } from './chart-position';

/** In a view box from -100 to 100. */
const INNER_RADIUS = 15;
const MAX_SEGMENT_LENGTH = 61;
const ICON_RADIUS = 90;

/** Returns an upward segment. A score of 0 keeps a small one, to tell it from no data. */
function getSegmentPath(score: number): string {
  const length = MAX_SEGMENT_LENGTH * (0.14 + 0.86 * (score / 100));
  const halfWidth = length * 0.33;
  const getY = (fraction: number): number => -(INNER_RADIUS + length * fraction);
  return `M0 ${getY(0)}C${halfWidth * 0.8} ${getY(0.3)} ${halfWidth} ${getY(0.75)} 0 ${getY(1)}C${-halfWidth} ${getY(0.75)} ${-halfWidth * 0.8} ${getY(0.3)} 0 ${getY(0)}z`;
}

export function DomainRadialChart({ scores }: { scores: DomainScores }): ReactNode {
  const { colors } = useTheme();
  const summary = DOMAINS.map(
    (domain) => `${DOMAIN_LABELS[domain]}: ${scores[domain] ?? NO_DATA_LABEL}`,
  );

  return (
    <View
      {...getImageProps(`Chart of your ability scores out of 100. ${summary.join('. ')}.`)}
      style={styles.frame}
    >
      <View style={styles.spacer} />
      <RadialGlow color="primary" opacity={0.16} />
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="-100 -100 200 200"
        style={StyleSheet.absoluteFill}
      >
        {DOMAINS.map((domain, index) => {
          const score = scores[domain];
          return (
            <G key={domain} transform={`rotate(${(360 * index) / DOMAINS.length})`}>
              <Path
                d={getSegmentPath(100)}
                fill={colors.textPrimary}
                fillOpacity={0.05}
                stroke={colors.controlBorder}
                strokeOpacity={0.5}
                strokeWidth={0.6}
                strokeDasharray={score === null ? '2 2' : undefined}
              />
              {score !== null && (
                <Path
                  d={getSegmentPath(score)}
                  fill={DOMAIN_FILL_COLORS[domain]}
                  fillOpacity={colors.isDark ? 0.68 : 1}
                  stroke={colors[domain]}
                  strokeLinejoin="round"
                />
              )}
            </G>
          );
        })}
        <Circle r={11} fill={colors.cardBackground} stroke={colors.primary} strokeWidth={2} />
      </Svg>
      {DOMAINS.map((domain, index) => {
        const angle = (2 * Math.PI * index) / DOMAINS.length;
        return (
          <ChartPosition
            key={domain}
            x={0.5 + (Math.sin(angle) * ICON_RADIUS) / 200}
            y={0.5 - (Math.cos(angle) * ICON_RADIUS) / 200}
          >
            <Icon {...DOMAIN_ICONS[domain]} />
          </ChartPosition>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '86%', maxWidth: 420, alignSelf: 'center', overflow: 'hidden' },
  // Yoga applies aspectRatio before maxWidth, so the two cannot be on one view.
  spacer: { width: '100%', aspectRatio: 1 },
});
