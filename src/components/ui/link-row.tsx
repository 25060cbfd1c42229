import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/lib/theme/theme';

import { Column } from './column';
import { Icon } from './icon';
import { Row } from './row';
import { Text } from './text';
import { Touchable } from './touchable';

interface LinkRowProps {
  icon: LucideIcon;
  text: string;
  /** Replaces `text` for the screen reader. */
  label?: string;
  onPress: () => void;
}

/** A link to another screen, for use inside a card. */
export function LinkRow({ icon, text, label = text, onPress }: LinkRowProps): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <Touchable role="link" label={label} onPress={onPress} style={!isLargeText && styles.compact}>
      <Row>
        {!isLargeText && <Icon icon={icon} color="primary" size={22} />}
        <Column fill>
          <Text variant="label" color="primary">
            {text}
          </Text>
        </Column>
        {!isLargeText && <Icon icon={ChevronRight} color="primary" size={22} />}
      </Row>
    </Touchable>
  );
}

// The target is taller than its text, so it extends into the card's gaps.
const styles = StyleSheet.create({ compact: { marginVertical: -6 } });
