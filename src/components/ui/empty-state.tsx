import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/lib/theme/palettes';
import { SPACING } from '@/lib/theme/tokens';

import { Column } from './column';
import { IconTile } from './icon-tile';
import { RadialGlow } from './radial-glow';
import { Text } from './text';
import { Title } from './title';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  color?: ColorToken;
  title: string;
  message: string;
}

/** The whole content of an empty, locked or failed screen. `children` are its next step. */
export function EmptyState({
  icon,
  color = 'primary',
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Column gap="xl" style={styles.container}>
      <Column gap="sm" centered>
        <View style={styles.graphic}>
          <RadialGlow color={color} />
          <IconTile icon={icon} color={color} size={88} />
        </View>
        <Title variant="headline" centered>
          {title}
        </Title>
        <Text color="textSecondary" centered>
          {message}
        </Text>
      </Column>
      {children ? <Column>{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.xl },
  graphic: { width: 168, height: 168, alignItems: 'center', justifyContent: 'center' },
});
