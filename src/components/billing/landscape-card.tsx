import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Landscape } from '@/components/illustrations/landscape';
import { Card } from '@/components/ui/card';
import { createStylesHook, useTheme } from '@/lib/theme/theme';

/** A card whose content starts on the foreground of the sunrise banner. */
export function LandscapeCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <Card>
      {!isLargeText && (
        <View style={styles.frame}>
          <View style={styles.banner}>
            <Landscape variant="banner" surface="cardBackground" />
          </View>
        </View>
      )}
      {children}
    </Card>
  );
}

const useStyles = createStylesHook(({ cardPadding }) => ({
  frame: { marginTop: -cardPadding, marginHorizontal: -cardPadding, marginBottom: -44 },
  banner: { width: '100%', aspectRatio: 2.7 },
}));
