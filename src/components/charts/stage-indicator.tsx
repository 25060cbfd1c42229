import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ColorToken } from '@/lib/theme/palettes';
import { createStylesHook, useTheme } from '@/lib/theme/theme';
import { RADII, SPACING } from '@/lib/theme/tokens';

const STAGE_NUMBERS = [1, 2, 3, 4];

/** The four balance stages, with the passed ones filled. The parent supplies the text equivalent. */
export function StageIndicator({
  passedCount,
  color,
}: {
  passedCount: number;
  color: ColorToken;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.stages}>
      {STAGE_NUMBERS.map((stageNumber) => {
        const isPassed = stageNumber <= passedCount;
        return (
          <View
            key={stageNumber}
            style={[styles.stage, isPassed && { backgroundColor: colors[color] }]}
          >
            <Text variant="chartNumber" color={isPassed ? 'textOnPrimary' : 'textSecondary'}>
              {stageNumber}
            </Text>
            {isPassed && <Icon icon={Check} color="textOnPrimary" size={18} />}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stages: { flexDirection: 'row', gap: 6 },
  stage: {
    flex: 1,
    height: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlBackground,
  },
}));
