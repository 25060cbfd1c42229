import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/lib/theme/tokens';

/** Two scores with an arrow between them. The parent's label must state both. */
export function ScoreChange({ before, after }: { before: number; after: number }): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="numberSmall" color="textSecondary">
        {before}
      </Text>
      <Icon icon={ArrowRight} size={18} />
      <Text variant="number">{after}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
