import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getImageProps } from '@/components/ui/accessibility';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { INDEX_AREA_DEFINITIONS } from '@/lib/content/index-areas';
import { INDEX_AREAS } from '@/lib/content/taxonomy';
import type { IndexScores } from '@/lib/domain/scoring/evaluation';
import { applyOpacity } from '@/lib/theme/palettes';
import { useTheme } from '@/lib/theme/theme';
import { RADII, SPACING } from '@/lib/theme/tokens';

import { AREA_ICONS } from './area-icons';

/** Today's seven scores side by side, each over a track of its full height. */
export function AreaBarChart({ scores }: { scores: IndexScores }): ReactNode {
  const { colors } = useTheme();
  const scoreTexts = INDEX_AREAS.map(
    (area) => `${INDEX_AREA_DEFINITIONS[area].label} ${scores[area] ?? 'has no score'}`,
  );

  return (
    <View
      {...getImageProps(`Chart of today’s scores out of 100: ${scoreTexts.join(', ')}.`)}
      style={styles.chart}
    >
      {INDEX_AREAS.map((area) => {
        const color = colors[AREA_ICONS[area].color];
        const score = scores[area];
        return (
          <View key={area} style={styles.column}>
            <Text variant="chartLabel">{score ?? '–'}</Text>
            <View style={[styles.track, { backgroundColor: applyOpacity(color, 0.14) }]}>
              <View style={{ height: `${score ?? 0}%`, backgroundColor: color }} />
            </View>
            <Icon {...AREA_ICONS[area]} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  track: {
    width: 26,
    height: 116,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADII.control,
  },
});
