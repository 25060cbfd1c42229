import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Lock from 'lucide-react-native/icons/lock';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { type ColoredIcon, STATUS_ICONS } from '@/components/icons';
import { Landscape } from '@/components/illustrations/landscape';
import { getImageProps, joinLabel } from '@/components/ui/accessibility';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { LOCKED_LABEL, NO_DATA_LABEL, STATUS_LABELS } from '@/lib/content/labels';
import type { GoalStatus } from '@/lib/content/taxonomy';
import { createStylesHook, useTheme } from '@/lib/theme/theme';

import { ChartLine } from './chart-line';
import { ChartPosition } from './chart-position';

export interface TimelineNode {
  label: string;
  state: GoalStatus | 'locked' | 'unknown';
}

const NODE_ICONS: Record<TimelineNode['state'], ColoredIcon> = {
  ...STATUS_ICONS,
  locked: { icon: Lock, color: 'textSecondary' },
  unknown: { icon: CircleDashed, color: 'textSecondary' },
};

const NODE_LABELS: Record<TimelineNode['state'], string> = {
  ...STATUS_LABELS,
  locked: LOCKED_LABEL,
  unknown: NO_DATA_LABEL,
};

/** Statuses by age on a path through the landscape. */
export function TrajectoryTimeline({ nodes }: { nodes: readonly TimelineNode[] }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const points = nodes.map((node, index) => {
    const x = (index + 0.5) / nodes.length;
    return { ...node, x, y: 0.68 - 0.08 * x + (index % 2 === 0 ? 0.015 : -0.015) };
  });
  const knownCount = nodes.filter(({ state }) => state !== 'locked' && state !== 'unknown').length;

  return (
    <View
      {...getImageProps(
        joinLabel(...nodes.map(({ label, state }) => `${label}: ${NODE_LABELS[state]}`)),
      )}
      style={styles.frame}
    >
      <View style={styles.spacer} />
      <Landscape variant="banner" surface="cardBackground" />
      <ChartLine dashed points={points.slice(Math.max(0, knownCount - 1))} color="textSecondary" />
      <ChartLine points={points.slice(0, knownCount)} color="primary" strokeWidth={4} />
      {points.map(({ label, state, x, y }) => (
        <Fragment key={label}>
          <ChartPosition x={x} y={y}>
            <View style={[styles.node, { borderColor: colors[NODE_ICONS[state].color] }]}>
              <Icon {...NODE_ICONS[state]} size={20} />
            </View>
          </ChartPosition>
          <ChartPosition x={x} y={0.9}>
            <Text variant="chartLabel">{label}</Text>
          </ChartPosition>
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // With both on one view, Yoga derives the width from the height and overflows a narrow card.
  frame: { minHeight: 140 },
  spacer: { width: '100%', aspectRatio: 2.5 },
  node: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 19,
    backgroundColor: colors.background,
  },
}));
