import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/lib/theme/theme';
import { SPACING } from '@/lib/theme/tokens';

import { Column } from './column';
import { Text } from './text';

export function LoadingState({ message }: { message: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column accessible role="progressbar" aria-label={message} centered style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text variant="secondary" centered>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingVertical: SPACING.xl } });
