import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ColorToken } from '@/lib/theme/palettes';
import { useTheme } from '@/lib/theme/theme';

import { Column } from './column';
import { DoubleTapGuard } from './double-tap-guard';
import { IconTile } from './icon-tile';
import { NavigationBar, type NavigationBarProps } from './navigation-bar';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { Text } from './text';
import { Title } from './title';

export interface ScreenProps
  extends NavigationBarProps, Pick<ScreenFrameProps, 'footer' | 'scrollRef' | 'children'> {
  /** Omit it when the content has its own `Title`. */
  title?: string;
  subtitle?: string;
  /** Shown in a tile above the title. */
  icon?: LucideIcon;
  color?: ColorToken;
}

/** A stack screen with a Back button. */
export function Screen({
  title,
  subtitle,
  icon,
  color,
  onBack,
  step,
  footer,
  children,
  ...frameProps
}: ScreenProps): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <ScreenFrame
      header={<NavigationBar onBack={onBack} step={step} />}
      footer={footer ? <DoubleTapGuard>{footer}</DoubleTapGuard> : null}
      {...frameProps}
    >
      {icon && !isLargeText && <IconTile icon={icon} color={color} size={64} />}
      {title ? (
        <Column gap="xs">
          <Title>{title}</Title>
          {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
        </Column>
      ) : null}
      {children}
    </ScreenFrame>
  );
}
