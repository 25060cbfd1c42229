import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/lib/theme/theme';
import { SPACING } from '@/lib/theme/tokens';

import { joinLabel } from './accessibility';
import { Card } from './card';
import { CardHeader, type CardHeaderProps } from './card-header';
import { Icon } from './icon';

interface ListCardProps extends CardHeaderProps {
  /** Defaults to the title and subtitle. Set it when `trailing` adds information. */
  label?: string;
  highlighted?: boolean;
  onPress?: () => void;
}

/** A one-row card. With `onPress` it is a button with a chevron. */
export function ListCard({
  label,
  highlighted = false,
  onPress,
  trailing,
  color = 'primary',
  ...header
}: ListCardProps): ReactNode {
  const { isLargeText } = useTheme();
  const chevron = onPress && !isLargeText && <Icon icon={ChevronRight} />;
  return (
    <Card
      label={label ?? joinLabel(header.title, header.subtitle)}
      tint={highlighted ? color : undefined}
      onPress={onPress}
      style={styles.card}
    >
      <CardHeader {...header} color={color} trailing={trailing ?? chevron} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.md } });
