import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { EffortDay } from '@/lib/domain/reports/effort';
import { EFFORT_CATEGORY_LABELS } from '@/lib/domain/reports/report-text';
import { useTheme } from '@/lib/theme/theme';
import { RADII, SPACING } from '@/lib/theme/tokens';

import { getCategoryColor } from './category-color';

/** Names the color of each category that occurs in `days`. */
export function EffortLegend({ days }: { days: readonly EffortDay[] }): ReactNode {
  const { colors } = useTheme();
  const categories = [...new Set(days.flatMap((day) => day.categories))];
  if (categories.length === 0) return null;
  return (
    <View style={styles.legend}>
      {categories.map((category) => (
        <View key={category} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: colors[getCategoryColor(category)] }]} />
          <Text variant="chartLabel" color="textSecondary">
            {EFFORT_CATEGORY_LABELS[category]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: RADII.pill },
});
