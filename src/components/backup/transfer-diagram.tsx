import ArrowRight from 'lucide-react-native/icons/arrow-right';
import FileHeart from 'lucide-react-native/icons/file-heart';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColoredIcon } from '@/components/icons';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/lib/theme/theme';

const TILE_SIZE = 64;

const NODES: (ColoredIcon & { label: string })[] = [
  { icon: Smartphone, color: 'recovery', label: 'Old\nphone' },
  { icon: FileHeart, color: 'primary', label: 'Backup\nfile' },
  { icon: Smartphone, color: 'walking', label: 'New\nphone' },
];

/** Decorative, so it is omitted at large text sizes. */
export function TransferDiagram(): ReactNode {
  const { isLargeText } = useTheme();
  if (isLargeText) return null;
  return (
    <Card tint="primary" label="A backup file takes your data from your old phone to your new one.">
      <View style={styles.nodes}>
        {NODES.map(({ label, ...icon }, index) => (
          <Fragment key={label}>
            {index > 0 && (
              <View style={styles.arrow}>
                <Icon icon={ArrowRight} color="textSecondary" />
              </View>
            )}
            <Column gap="sm" centered>
              <IconTile {...icon} size={TILE_SIZE} />
              <Text variant="chartLabel" centered>
                {label}
              </Text>
            </Column>
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  nodes: { flexDirection: 'row', justifyContent: 'space-around' },
  arrow: { height: TILE_SIZE, justifyContent: 'center' },
});
