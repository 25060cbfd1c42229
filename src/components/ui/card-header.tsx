import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ColorToken } from '@/lib/theme/palettes';

import { Column } from './column';
import { IconTile } from './icon-tile';
import { Row } from './row';
import { Text } from './text';

export interface CardHeaderProps {
  icon: LucideIcon;
  color?: ColorToken;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function CardHeader({ icon, color, title, subtitle, trailing }: CardHeaderProps): ReactNode {
  return (
    <Row>
      <IconTile icon={icon} color={color} />
      <Column gap="none" fill>
        <Text variant="cardTitle">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </Column>
      {trailing}
    </Row>
  );
}
