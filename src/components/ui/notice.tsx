import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren, ReactNode } from 'react';

import type { ColorToken } from '@/lib/theme/palettes';

import { joinLabel } from './accessibility';
import { Card } from './card';
import { Column } from './column';
import { Icon } from './icon';
import { Row } from './row';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface NoticeProps extends PropsWithChildren {
  icon?: LucideIcon;
  /** Also tints the outline. */
  color?: ColorToken;
  title?: string;
  message: string;
  /** Set when the notice is the result of something that the user just did. */
  isAnnounced?: boolean;
}

/** A short message in a card. `children` are its buttons. */
export function Notice({
  icon = Info,
  color,
  title,
  message,
  isAnnounced = false,
  children,
}: NoticeProps): ReactNode {
  useAnnouncement(isAnnounced ? joinLabel(title, message) : null);
  return (
    <Card tint={color}>
      <Row alignTop>
        <Icon icon={icon} color={color ?? 'primary'} />
        <Column gap="xs" fill>
          {title ? <Text variant="bodyStrong">{title}</Text> : null}
          <Text variant="secondary">{message}</Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
